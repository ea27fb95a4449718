import type {
  ChecklistRun,
  ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { findRecord, updateRecord } from '@drone-pilot/local-store/records/record-repository';
import pLimit from 'p-limit';
import { funnel } from 'remeda';

/** Typed text is written at a pause, and regularly while there is none. */
const TEXT_WRITE_TIMING = { minQuietPeriodMs: 700, maxBurstDurationMs: 5 * SECOND_MS };

type RunUpdate = (run: ChecklistRunFields) => ChecklistRunFields;

/** After a failed write an answer is reverted, whereas text is kept for the next write. */
export type UpdateKind = 'answer' | 'text';

interface PendingUpdate {
  kind: UpdateKind;
  updateRun: RunUpdate;
}

export interface RunAutosave {
  /** Returns the stored run with the updates that are not written yet. */
  getRun: () => ChecklistRunFields;
  addUpdate: (kind: UpdateKind, updateRun: RunUpdate) => void;
  /** Writes the pending updates now. Resolves to false if that failed. */
  flushUpdates: () => Promise<boolean>;
  /** Reads the stored run again, after another writer has changed it. */
  reloadRun: () => Promise<void>;
}

function applyUpdates(run: ChecklistRunFields, updates: PendingUpdate[]): ChecklistRunFields {
  return updates.reduce((updatedRun, { updateRun }) => updateRun(updatedRun), run);
}

/** `onChange` is called after each read and write, and `onError` after a failed write. */
export function createRunAutosave(
  store: LocalStore,
  initialRun: ChecklistRun,
  { onChange, onError }: { onChange: () => void; onError: (error: unknown) => void },
): RunAutosave {
  let storedRun: ChecklistRunFields = initialRun;
  let pendingUpdates: PendingUpdate[] = [];
  const enqueueTask = pLimit(1);
  const delayedFlush = funnel(() => void flushUpdates(), TEXT_WRITE_TIMING);

  async function writeUpdates(updates: PendingUpdate[]): Promise<ChecklistRunFields> {
    let writtenRun = storedRun;
    const updateFields: RunUpdate = (run) => (writtenRun = applyUpdates(run, updates));
    await updateRecord(store, 'run', initialRun.id, updateFields, 'autosave');
    return writtenRun;
  }

  async function writePendingUpdates(): Promise<boolean> {
    const updates = pendingUpdates;
    if (updates.length === 0) return true;
    try {
      storedRun = await writeUpdates(updates);
      pendingUpdates = pendingUpdates.slice(updates.length);
      return true;
    } catch (error) {
      pendingUpdates = pendingUpdates.filter(({ kind }) => kind === 'text');
      onError(error);
      return false;
    } finally {
      onChange();
    }
  }

  function flushUpdates(): Promise<boolean> {
    delayedFlush.cancel();
    return enqueueTask(writePendingUpdates);
  }

  return {
    getRun: () => applyUpdates(storedRun, pendingUpdates),
    addUpdate(kind, updateRun) {
      pendingUpdates = [...pendingUpdates, { kind, updateRun }];
      if (kind === 'text') delayedFlush.call();
      else void flushUpdates();
    },
    flushUpdates,
    reloadRun: () =>
      enqueueTask(async () => {
        storedRun = (await findRecord(store, 'run', initialRun.id)) ?? storedRun;
        onChange();
      }),
  };
}
