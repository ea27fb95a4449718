import { FORMULA_PATTERN } from '../../logbook/csv-export';
import type { ImportFormat } from './import-format';
import { SPREADSHEET_FORMAT } from './spreadsheet';

/** Removes the apostrophe that the export puts before formula-like text. */
function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export const OWN_EXPORT_FORMAT: ImportFormat = {
  name: 'Export from this app',
  signatures: [['Total (min)', 'PIC (min)', 'Remote PIC (min)']],
  headersByField: {
    ...SPREADSHEET_FORMAT.headersByField,
    totalMinutes: ['Total (min)'],
    id: ['Entry ID'],
    droneId: ['Drone ID'],
    checklistRunId: ['Checklist Run ID'],
    companyId: ['Company ID'],
    createdAt: ['Created At'],
    batteryNames: ['Batteries'],
    batteryFlightCounts: ['Battery Flights'],
    batteryMinutes: ['Battery Minutes'],
    batteryIds: ['Battery IDs'],
  },
  decodeCell: unescapeFormula,
};
