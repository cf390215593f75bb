export { ScheduleCalendarScreen as default } from '../../../../src/components/schedule/ScheduleCalendarScreen';
