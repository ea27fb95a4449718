import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { canLinkRun } from '@drone-pilot/domain/flight-timer/create-flight-timer';
import type { FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import { mergeDeep } from 'remeda';
import type { LocalStore } from '../local-store';
import { findRecord } from '../records/record-repository';
import type { QueryExecutor } from '../sqlite/local-database';
import { readDraft, writeDraft } from './draft-repository';
import { listCompletedRuns } from './run-repository';

/** The timer is a draft, so that sign-out counts it as unsynced work. */
export const TIMER_DRAFT_KEY = 'flight-timer';

/** The draft of the form that edits the timer's entry. */
export const TIMER_FORM_DRAFT_KEY = 'flight-timer-form';

/** A timer that an app version without batteries stored gets none. */
async function readStoredTimer(executor: QueryExecutor): Promise<FlightTimer | null> {
  const timer = (await readDraft(executor, TIMER_DRAFT_KEY)) as FlightTimer | null;
  return timer && mergeDeep({ batteries: [], entry: { batteryUses: [] } }, timer);
}

/** Reads the timer with the pilot's unsaved edits applied to its entry. */
async function readFlightTimer(executor: QueryExecutor): Promise<FlightTimer | null> {
  const timer = await readStoredTimer(executor);
  const editedValues = (await readDraft(executor, TIMER_FORM_DRAFT_KEY)) as object | null;
  return timer && { ...timer, entry: { ...timer.entry, ...editedValues } };
}

export function findFlightTimer(store: LocalStore): Promise<FlightTimer | null> {
  return store.database.runQuery(readFlightTimer);
}

/**
 * Returns the timer's entry without the edits in the form's draft, which the pilot can discard.
 * Returns null during a flight, since saving then would drop that flight.
 */
export async function findTimedEntry(store: LocalStore): Promise<FlightTimer['entry'] | null> {
  const timer = await store.database.runQuery(readStoredTimer);
  return timer?.takeoffAt === null ? timer.entry : null;
}

/**
 * Applies `updateTimer` atomically. Null means no timer. The form's draft is merged into the timer,
 * since it would otherwise restore the times from before a later landing.
 */
export async function updateFlightTimer(
  store: LocalStore,
  updateTimer: (timer: FlightTimer | null) => FlightTimer | null,
): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    await writeDraft(executor, TIMER_DRAFT_KEY, updateTimer(await readFlightTimer(executor)));
    await writeDraft(executor, TIMER_FORM_DRAFT_KEY, null);
  });
  store.events.emit({ topic: 'draft', origin: 'user' });
}

/** Returns the run `runId`, or else the last completed run, if a flight now can be linked to it. */
export async function findLinkableRun(
  store: LocalStore,
  runId?: string,
): Promise<ChecklistRun | null> {
  const id = runId ?? (await listCompletedRuns(store, { limit: 1, offset: 0 }))[0]?.id;
  const run = id ? await findRecord(store, 'run', id) : null;
  return run && canLinkRun(run, store.clock.getCurrentTime()) ? run : null;
}
