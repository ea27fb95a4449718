export { CompanyRunScreen as default } from '../../../features/company-checklists/company-run-screen';
