import { partition, sumBy } from 'remeda';
import type { FlightLogFields } from './flight-log';

export type FlightTimes = Pick<
  FlightLogFields,
  'totalMinutes' | 'picMinutes' | 'remotePicMinutes' | 'isSimulator'
>;

export interface LogbookTotals {
  flightMinutes: number;
  picMinutes: number;
  simulatorMinutes: number;
}

/** `rows` may be entries or SQL subtotals. Flight and PIC time count real flights only. */
export function computeLogbookTotals(rows: FlightTimes[]): LogbookTotals {
  const [simulatorRows, realRows] = partition(rows, (row) => row.isSimulator);
  return {
    flightMinutes: sumBy(realRows, (row) => row.totalMinutes),
    picMinutes: sumBy(realRows, (row) => row.picMinutes + row.remotePicMinutes),
    simulatorMinutes: sumBy(simulatorRows, (row) => row.totalMinutes),
  };
}
