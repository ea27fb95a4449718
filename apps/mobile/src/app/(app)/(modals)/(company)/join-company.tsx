export { JoinCompanyScreen as default } from '../../../../features/company/joining/join-company-screen';
