import { fromKeys } from 'remeda';
import { DURATION_FIELDS } from '../import-fields';
import { STANDARD_DEFAULTS, type ImportDefaults, type ParseOptions } from '../parse-options';
import { getStatedUnits } from '../questions/duration-questions';
import type { ImportAnswers } from '../questions/import-question';
import type { SourceTable } from '../source-table';
import { createFleetMatcher } from './fleet-matcher';
import type { FieldSources } from './row-fields';

/** `appliedDefaultNames` grows as rows are read. The preview offers only those defaults. */
export function createFieldSources(
  table: SourceTable,
  answers: ImportAnswers,
  options: ParseOptions,
): FieldSources & { appliedDefaultNames: Set<keyof ImportDefaults> } {
  const mapping = table.columnMapping;
  const defaults = { ...STANDARD_DEFAULTS, ...options.defaults };
  // In a file that records certificate numbers, an empty cell is a flight without one.
  if (mapping.certificateNumber !== undefined) defaults.certificateNumber = '';

  const appliedDefaultNames = new Set<keyof ImportDefaults>();
  function getDefault<Name extends keyof ImportDefaults>(name: Name): ImportDefaults[Name] {
    appliedDefaultNames.add(name);
    return defaults[name];
  }

  const hasPicColumn = mapping.picMinutes !== undefined || mapping.remotePicMinutes !== undefined;
  const unitsByField = fromKeys(DURATION_FIELDS, (field) => {
    const statedUnits = getStatedUnits(table, field);
    return {
      numberUnit: statedUnits.numberUnit ?? answers.numberUnit,
      clockUnit: statedUnits.clockUnit ?? answers.clockUnit,
    };
  });
  return {
    durationSettings: {
      unitsByField,
      hasTotalColumn: mapping.totalMinutes !== undefined,
      creditedField: hasPicColumn ? null : getDefault('picField'),
    },
    matchDrone: createFleetMatcher(options.fleet ?? []),
    getDefault,
    appliedDefaultNames,
  };
}
