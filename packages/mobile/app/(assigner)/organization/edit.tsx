export { EditOrganizationScreen as default } from '../../../src/components/organization/EditOrganizationScreen';
