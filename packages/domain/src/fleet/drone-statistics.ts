/** The real flights of the entries that name one fleet drone. */
export interface DroneStatistics {
  droneId: string;
  totalMinutes: number;
  flightCount: number;
  lastFlightDate: string;
}
