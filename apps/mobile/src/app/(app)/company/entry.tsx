export { CompanyEntryScreen as default } from '../../../features/company/log/company-entry-screen';
