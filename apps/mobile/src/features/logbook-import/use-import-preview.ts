import { parseLogbookCsv } from '@drone-pilot/domain/logbook-import/parse-logbook-csv';
import type {
  ImportChoices,
  ImportedEntry,
  ParseResult,
} from '@drone-pilot/domain/logbook-import/parse-options';
import {
  computeLogbookTotals,
  type LogbookTotals,
} from '@drone-pilot/domain/logbook/logbook-totals';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { listDrones } from '@drone-pilot/local-store/repositories/drone-repository';
import { filterNewEntries } from '@drone-pilot/local-store/repositories/log-import';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createTimeSlicer } from '../../platform/time-slicer';
import { getLocalQueryOptions } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { useProgress } from './use-progress';

export interface ImportFile {
  /** Differs for each choice of a file, because a corrected file keeps its name. */
  id: string;
  name: string;
  csvText: string;
}

export interface ImportPreview extends ParseResult {
  /** The entries that are not in the logbook yet. */
  newEntries: ImportedEntry[];
  /** Of `newEntries`. */
  totals: LogbookTotals;
  linkedEntryCount: number;
  invalidRowCount: number;
}

/** Parses `file` again whenever `choices` change. */
export function useImportPreview(
  file: ImportFile,
  choices: ImportChoices,
): { query: UseQueryResult<ImportPreview>; progress: number } {
  const { store } = useUserSession();
  const [progress, onProgress] = useProgress();
  const query = useQuery({
    ...getLocalQueryOptions(['drone'], ['import-preview', file.id, choices]),
    async queryFn({ signal }): Promise<ImportPreview> {
      const fleet = await listDrones(store);
      onProgress(0);
      const currentDate = getLocalDate(store.clock.getCurrentTime());
      const yieldControl = createTimeSlicer(signal);
      const options = { ...choices, currentDate, fleet, onProgress, yieldControl };
      const result = await parseLogbookCsv(file.csvText, options);
      const newEntries = await filterNewEntries(store, result.entries, { yieldControl });
      return {
        ...result,
        newEntries,
        totals: computeLogbookTotals(newEntries),
        linkedEntryCount: newEntries.filter(({ droneId }) => fleet.some(({ id }) => id === droneId))
          .length,
        invalidRowCount: new Set(result.errors.map((error) => error.rowNumber)).size,
      };
    },
    placeholderData: keepPreviousData,
    // A deep comparison of up to 100,000 entries would block the UI.
    structuralSharing: false,
  });
  return { query, progress };
}
