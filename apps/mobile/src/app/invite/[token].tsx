export { InviteLinkScreen as default } from '../../features/company/invite/invite-link-screen';
