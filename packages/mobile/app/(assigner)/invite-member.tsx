export { InviteMemberScreen as default } from '../../src/components/members/InviteMemberScreen';
