export { NewOrganizationScreen as default } from '../../src/components/organization/NewOrganizationScreen';
