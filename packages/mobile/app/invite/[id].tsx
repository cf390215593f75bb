export { InviteScreen as default } from '../../src/components/onboarding/InviteScreen';
