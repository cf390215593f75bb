export { OfficialTabs as default } from '../../../src/components/shell/OfficialTabs';
