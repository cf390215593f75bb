export { ScheduleTabs as default } from '../../../../src/components/schedule/ScheduleTabs';
