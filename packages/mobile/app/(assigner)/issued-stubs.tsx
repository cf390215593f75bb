export { StubListScreen as default } from '../../src/components/payroll/StubListScreen';
