export { AssignmentScreen as default } from '../../../src/components/assignment/AssignmentScreen';
