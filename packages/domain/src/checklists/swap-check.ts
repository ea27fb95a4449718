import { format } from 'date-fns/format';
import type { ChecklistItem } from './checklist-template';

/** What can change between two flights. The day's full run covers everything else. */
export const SWAP_CHECK_ITEMS: ChecklistItem[] = [
  { key: 'battery', text: 'Fresh battery latched, cool and undamaged', regulation: '107.15' },
  { key: 'power', text: 'Enough power in aircraft and controller', regulation: '107.49(d)' },
  { key: 'airframe', text: 'Propellers, motors and payload secure', regulation: '107.15' },
  { key: 'site', text: 'Weather, airspace and site still clear', regulation: '107.49(a)' },
];

export type SwapCheckResult = 'pass' | 'fail';

/** The results by item key. An unanswered item is absent. */
export type SwapCheckAnswers = Partial<Record<string, SwapCheckResult>>;

type SwapCheckStatus = 'incomplete' | 'passed' | 'failed';

const NOTE_PREFIX = 'Battery swap check after flight ';

function listFailedItemTexts(answers: SwapCheckAnswers): string[] {
  return SWAP_CHECK_ITEMS.filter(({ key }) => answers[key] === 'fail').map(({ text }) => text);
}

/** One failed item fails the check, even while other items are unanswered. */
export function getSwapCheckStatus(answers: SwapCheckAnswers): SwapCheckStatus {
  if (listFailedItemTexts(answers).length > 0) return 'failed';
  return SWAP_CHECK_ITEMS.every(({ key }) => answers[key] === 'pass') ? 'passed' : 'incomplete';
}

/** Returns `notes` with one line for the check after flight `flightNumber`, unless it is incomplete. */
export function writeSwapCheckNote(
  notes: string,
  flightNumber: number,
  answers: SwapCheckAnswers,
  currentTime: Date,
): string {
  const status = getSwapCheckStatus(answers);
  const prefix = `${NOTE_PREFIX}${flightNumber}, `;
  const otherNotes = removeLines(notes, prefix);
  if (status === 'incomplete') return otherNotes;

  const result =
    status === 'passed' ? 'passed' : `failed (${listFailedItemTexts(answers).join('; ')})`;
  return `${otherNotes}\n${prefix}${format(currentTime, 'h:mm a')}: ${result}`.trim();
}

export function removeSwapCheckNotes(notes: string): string {
  return removeLines(notes, NOTE_PREFIX);
}

function removeLines(text: string, prefix: string): string {
  const lines = text.split('\n').filter((line) => !line.startsWith(prefix));
  return lines.join('\n').trim();
}
