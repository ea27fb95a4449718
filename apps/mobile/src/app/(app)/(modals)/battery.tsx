export { BatteryScreen as default } from '../../../features/batteries/battery-screen';
