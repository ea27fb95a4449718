export { BatteriesScreen as default } from '../../features/batteries/batteries-screen';
