export { BatteryScreen as default } from '../../../features/fleet/batteries/battery-screen';
