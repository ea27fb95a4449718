export { CompanyDroneScreen as default } from '../../../../features/company-fleet/company-drone-screen';
