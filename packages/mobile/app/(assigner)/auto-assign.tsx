export { AutoAssignScreen as default } from '../../src/components/autoAssign/AutoAssignScreen';
