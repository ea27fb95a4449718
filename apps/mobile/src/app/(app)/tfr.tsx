export { TfrScreen as default } from '../../features/airspace/tfr-list/tfr-screen';
