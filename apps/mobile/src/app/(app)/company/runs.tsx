export { CompanyRunsScreen as default } from '../../../features/company-checklists/company-runs-screen';
