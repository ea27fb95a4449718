export { MemberScreen as default } from '../../../features/company/owner/member-screen';
