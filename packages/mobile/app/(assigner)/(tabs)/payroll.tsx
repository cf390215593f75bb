export { PayrollScreen as default } from '../../../src/components/payroll/PayrollScreen';
