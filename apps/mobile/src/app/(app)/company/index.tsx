export { CompanyScreen as default } from '../../../features/company/company-screen';
