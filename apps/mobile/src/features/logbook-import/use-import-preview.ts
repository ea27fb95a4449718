import type { ImportSheet } from '@drone-pilot/domain/logbook-import/files/xlsx-file';
import { parseLogbookCsv } from '@drone-pilot/domain/logbook-import/parse-logbook-csv';
import type { ImportChoices, ParseResult } from '@drone-pilot/domain/logbook-import/parse-options';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { listBatteries } from '@drone-pilot/local-store/batteries/battery-repository';
import { listDrones } from '@drone-pilot/local-store/repositories/drone-repository';
import {
  classifyEntries,
  type ClassifiedEntries,
} from '@drone-pilot/local-store/repositories/log-import-duplicates';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createTimeSlicer } from '../../platform/time-slicer';
import { getLocalQueryOptions } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { useProgress } from './use-progress';

/** A CSV file, or one sheet of a workbook. */
export interface ImportFile extends ImportSheet {
  /** Differs for each choice of a file, because a corrected file keeps its name. */
  id: string;
  name: string;
}

export interface ImportPreview extends ParseResult, ClassifiedEntries {
  /** Of `newEntries`. */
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
    ...getLocalQueryOptions(['drone', 'battery'], ['import-preview', file.id, choices]),
    async queryFn({ signal }): Promise<ImportPreview> {
      const fleet = await listDrones(store);
      const batteries = await listBatteries(store);
      onProgress(0);
      const currentDate = getLocalDate(store.clock.getCurrentTime());
      const yieldControl = createTimeSlicer(signal);
      const options = { ...choices, currentDate, fleet, batteries, onProgress, yieldControl };
      const result = await parseLogbookCsv(file.csvText, options);
      const { newEntries, likelyDuplicates } = await classifyEntries(
        store,
        result.entries,
        yieldControl,
      );
      return {
        ...result,
        newEntries,
        likelyDuplicates,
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
