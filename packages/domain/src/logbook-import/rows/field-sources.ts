import { fromKeys } from 'remeda';
import { createSpellingUnifier } from '../cells/spelling';
import { DURATION_FIELDS } from '../import-fields';
import { STANDARD_DEFAULTS, type ImportDefaults, type ParseOptions } from '../parse-options';
import { getDurationFormat } from '../questions/duration-questions';
import type { ImportAnswers } from '../questions/import-question';
import type { SourceTable } from '../source-table';
import { createFleetMatcher } from './fleet-matcher';
import type { DurationSettings } from './row-durations';
import type { FieldSources } from './row-fields';

interface ConversionSources extends FieldSources {
  durationSettings: DurationSettings;
  /** Grows as rows are read. The preview offers only these defaults. */
  appliedDefaultNames: Set<keyof ImportDefaults>;
}

export function createFieldSources(
  table: SourceTable,
  answers: ImportAnswers,
  options: ParseOptions,
): ConversionSources {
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
  const { fleet = [], batteries = [], keepsCompanyTags = false } = options;
  const unifyModelSpelling = createSpellingUnifier();
  // The fleet's spelling of a model takes precedence over the file's.
  for (const drone of fleet) unifyModelSpelling(drone.model);
  return {
    table,
    keepsCompanyTags,
    unifyModelSpelling,
    durationSettings: {
      answers,
      formatsByField: fromKeys(DURATION_FIELDS, (field) =>
        getDurationFormat(table, field, answers),
      ),
      hasTotalColumn: mapping.totalMinutes !== undefined,
      creditedField: hasPicColumn ? null : getDefault('picField'),
    },
    batteries,
    matchDrone: createFleetMatcher(fleet),
    getDefault,
    appliedDefaultNames,
  };
}
