import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from '../values/time';

/** Returns the last day of currency: the end of the 24th calendar month (14 CFR 107.65). */
export function computeTrainingExpiryDate(completionDate: string): string {
  return getLocalDate(endOfMonth(addMonths(parseISO(completionDate), 24)));
}
