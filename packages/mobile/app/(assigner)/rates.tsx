export { RatesScreen as default } from '../../src/components/rates/RatesScreen';
