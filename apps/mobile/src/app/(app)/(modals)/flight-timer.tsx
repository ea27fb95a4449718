export { FlightTimerScreen as default } from '../../../features/flight-timer/flight-timer-screen';
