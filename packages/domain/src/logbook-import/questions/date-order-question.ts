import { only } from 'remeda';
import { processInBatches } from '../../scheduling/batches';
import { listPossibleDateOrders, parseDateCell, type DateOrder } from '../cells/date-cell';
import { getColumnName, type SourceRow } from '../source-table';
import type { ImportQuestion, SampleCell } from './import-question';
import type { QuestionSource } from './sample-column';

function suggestDateOrder(
  provenOrders: DateOrder[],
  { cell, columnName }: SampleCell,
): DateOrder | null {
  if (provenOrders.length > 0) return only(provenOrders) ?? null;
  if (/\bdd?\Wmm?\b/i.test(columnName ?? '')) return 'dayFirst';
  // 07.03.2026 is day first in most locales that use dots, but US pilots also type 3.7.26.
  return /^\d+\./.test(cell) ? null : 'monthFirst';
}

/** Dates such as 3/7/26 are month first, unless the header or a date such as 14/3/26 disagrees. */
export async function findDateOrderQuestion({
  table,
  rows,
  yieldControl,
}: QuestionSource): Promise<ImportQuestion<DateOrder> | null> {
  const columnName = getColumnName(table, 'date');
  const samples = new Map<DateOrder | 'ambiguous', SampleCell>();

  function addSample({ rowNumber, cells }: SourceRow): void {
    const cell = cells.date ?? '';
    const [dateOrder, otherDateOrder] = listPossibleDateOrders(cell);
    if (dateOrder === undefined) return;
    const kind = otherDateOrder === undefined ? dateOrder : 'ambiguous';
    if (samples.has(kind) || parseDateCell(cell, dateOrder) === null) return;
    samples.set(kind, { rowNumber, columnName, cell });
  }

  await processInBatches(rows, (batch) => batch.forEach(addSample), { yieldControl });
  const sample = samples.get('ambiguous') ?? samples.get('dayFirst');
  if (!sample) return null;
  const provenOrders = [...samples.keys()].filter((kind) => kind !== 'ambiguous');
  return { sample, suggestedAnswer: suggestDateOrder(provenOrders, sample) };
}
