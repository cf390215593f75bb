export { AvailabilityScreen as default } from '../../../src/components/availability/AvailabilityScreen';
