export { GroupStack as default } from '../../src/components/shell/GroupStack';

export const unstable_settings = { anchor: '(tabs)' };
