export { PayRunScreen as default } from '../../src/components/payroll/PayRunScreen';
