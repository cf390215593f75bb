export { BlockTimeScreen as default } from '../../src/components/availability/BlockTimeScreen';
