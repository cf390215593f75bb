export { QualificationsScreen as default } from '../../src/components/qualifications/QualificationsScreen';
