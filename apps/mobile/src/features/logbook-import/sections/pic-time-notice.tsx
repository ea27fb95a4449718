import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import { formatCount } from '@drone-pilot/domain/values/text';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../../ui/status/notice';

export function PicTimeNotice({ entries }: { entries: ImportedEntry[] }): ReactNode {
  const entryCount = useMemo(
    () =>
      entries.filter((entry) => entry.picMinutes + entry.remotePicMinutes > entry.totalMinutes)
        .length,
    [entries],
  );
  if (entryCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`In ${formatCount(entryCount, 'entry', 'entries')}, PIC and remote PIC time add up to more than the flight. Your PIC total counts both, so keep only one of them under Match columns.`}
    />
  );
}
