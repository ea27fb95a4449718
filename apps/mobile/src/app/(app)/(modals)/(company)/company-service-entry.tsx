export { CompanyServiceEntryScreen as default } from '../../../../features/company-fleet/maintenance-screens';
