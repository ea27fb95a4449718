import { z } from 'zod';
import { usePreference } from '../../session/local-queries';

const NEXT_STEPS_PREFERENCE = { key: 'offers-next-steps', schema: z.boolean() };

/** Whether Home offers a new account its next steps, and the setter. Profile setup turns it on. */
export function useNextStepsOffer(): [boolean, (isOffered: boolean) => void] {
  const [{ data }, setIsOffered] = usePreference(NEXT_STEPS_PREFERENCE);
  return [data === true, setIsOffered];
}
