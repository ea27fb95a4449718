export { StationSearchScreen as default } from '../../../features/weather/station-search-screen';
