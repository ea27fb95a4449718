export { CompanyAircraftScreen as default } from '../../../features/company-fleet/company-aircraft-screen';
