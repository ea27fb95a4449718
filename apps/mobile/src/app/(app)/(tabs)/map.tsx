export { MapScreen as default } from '../../../features/airspace/map-screen';
