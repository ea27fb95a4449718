export { CompanyLogScreen as default } from '../../../features/company/log/company-log-screen';
