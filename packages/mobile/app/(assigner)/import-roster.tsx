export { ImportRosterScreen as default } from '../../src/components/roster/ImportRosterScreen';
