export { AcceptInviteScreen as default } from '../../../../features/company/invite/accept-invite-screen';
