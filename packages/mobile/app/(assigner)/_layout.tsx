export { AssignerStack as default } from '../../src/components/shell/AssignerStack';

export const unstable_settings = { anchor: '(tabs)' };
