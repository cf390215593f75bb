export { GroupStack as default } from '../../src/components/shell/GroupStack';
