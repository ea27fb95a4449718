export { BatteriesScreen as default } from '../../features/fleet/batteries/batteries-screen';
