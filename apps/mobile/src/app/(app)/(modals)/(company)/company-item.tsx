export { CompanyItemScreen as default } from '../../../../features/company-checklists/company-item-screen';
