export { ScheduleListScreen as default } from '../../../../src/components/schedule/ScheduleListScreen';
