export { CurrencyMinimumScreen as default } from '../../../../features/company/owner/currency-minimum-screen';
