export { CompanyItemsScreen as default } from '../../../features/company-checklists/company-items-screen';
