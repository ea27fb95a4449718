export { CompanyDefectScreen as default } from '../../../../features/company-fleet/maintenance-screens';
