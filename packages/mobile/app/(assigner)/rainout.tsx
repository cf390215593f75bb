export { RainoutScreen as default } from '../../src/components/rainout/RainoutScreen';
