export { PayrollExportScreen as default } from '../../src/components/payroll/PayrollExportScreen';
