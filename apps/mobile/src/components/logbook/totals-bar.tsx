import type { LogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { formatHours } from '@drone-pilot/domain/values/duration';
import type { ReactNode } from 'react';
import { FigureBand } from '../../ui/layout/figure-band';

const TOTAL_COLUMNS = [
  { label: 'Flight', propertyName: 'flightMinutes' },
  { label: 'PIC', propertyName: 'picMinutes' },
  { label: 'Sim', propertyName: 'simulatorMinutes' },
] as const;

/** Shows dashes, not zeros, while `totals` is undefined. */
export function TotalsBar({ totals }: { totals: LogbookTotals | undefined }): ReactNode {
  const figures = TOTAL_COLUMNS.map(({ label, propertyName }) => {
    const hours = totals && formatHours(totals[propertyName]);
    const accessibilityLabel = `${label} ${hours ?? 'unknown'} hours`;
    return { label: `${label} h`, value: hours ?? '–', accessibilityLabel };
  });
  return <FigureBand figures={figures} />;
}
