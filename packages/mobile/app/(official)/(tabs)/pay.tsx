export { PayScreen as default } from '../../../src/components/pay/PayScreen';
