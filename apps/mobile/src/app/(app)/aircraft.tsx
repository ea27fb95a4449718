export { AircraftScreen as default } from '../../features/fleet/aircraft-screen';
