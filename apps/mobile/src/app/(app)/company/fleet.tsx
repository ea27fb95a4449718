export { CompanyFleetScreen as default } from '../../../features/company-fleet/company-fleet-screen';
