export { DroneScreen as default } from '../../../features/fleet/drone-screen';
