export { CreateCompanyScreen as default } from '../../../../features/company/joining/create-company-screen';
