export { TfrListScreen as default } from '../../features/airspace/tfr-list/tfr-list-screen';
