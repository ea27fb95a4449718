export { CompanyTaskScreen as default } from '../../../../features/company-fleet/maintenance-screens';
