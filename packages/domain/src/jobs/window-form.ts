import { serializeWindow, type StoredWindow } from '../briefing/flight-window';
import type { FormResult } from '../values/form';
import type { Position } from '../values/position';
import { formatInSiteZone, getSiteDate, parseSiteTime } from '../values/site-time';
import { calendarDateSchema, DAY_MS, getUtcDate } from '../values/time';

/** Dates (YYYY-MM-DD) and times (HH:mm) in the site's time zone. */
export interface WindowFormValues {
  date: string | null;
  startTime: string | null;
  endTime: string | null;
  /** Without it, the window ends at the first `endTime` after its start. */
  endDate: string | null;
}

export const EMPTY_WINDOW_FORM: WindowFormValues = {
  date: null,
  startTime: null,
  endTime: null,
  endDate: null,
};

function getDefaultEndDate(date: string, startTime: string, endTime: string): string {
  return endTime >= startTime ? date : getUtcDate(new Date(Date.parse(date) + DAY_MS));
}

export function convertWindowToForm(
  window: StoredWindow | null,
  position: Position,
): WindowFormValues {
  if (!window) return EMPTY_WINDOW_FORM;
  const date = getSiteDate(window.startsAt, position);
  const endDate = getSiteDate(window.endsAt, position);
  const startTime = formatInSiteZone(window.startsAt, position, 'HH:mm');
  const endTime = formatInSiteZone(window.endsAt, position, 'HH:mm');
  const isDefaultEndDate = endDate === getDefaultEndDate(date, startTime, endTime);
  return { date, startTime, endTime, endDate: isDefaultEndDate ? null : endDate };
}

function rejectWindow(message: string): FormResult<never> {
  return { isValid: false, fieldErrors: { window: message } };
}

/** Empty `values` give null. An error has the field name `window`. */
export function parseWindowForm(
  values: WindowFormValues,
  position: Position,
): FormResult<StoredWindow | null> {
  const { date, startTime, endTime } = values;
  if (Object.values(values).every((value) => !value)) return { isValid: true, fields: null };
  if (!date) return rejectWindow('Choose the date.');
  if (![date, values.endDate ?? date].every((text) => calendarDateSchema.safeParse(text).success)) {
    return rejectWindow('Enter a valid date.');
  }
  if (!startTime || !endTime) return rejectWindow('Choose the start and end times.');

  const endDate = values.endDate ?? getDefaultEndDate(date, startTime, endTime);
  const window = serializeWindow({
    startTime: parseSiteTime(`${date}T${startTime}`, position),
    endTime: parseSiteTime(`${endDate}T${endTime}`, position),
  });
  return window.startsAt < window.endsAt
    ? { isValid: true, fields: window }
    : rejectWindow('The end must be after the start.');
}
