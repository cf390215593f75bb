export { AssignerTabs as default } from '../../../src/components/shell/AssignerTabs';
