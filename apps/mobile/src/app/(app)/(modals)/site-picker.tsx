export { SitePickerScreen as default } from '../../../features/airspace/pin/site-picker-screen';
