import type { ProgressListener } from '@drone-pilot/domain/scheduling/batches';
import { useState } from 'react';

const STEP_COUNT = 50;

/** Returns a fraction and its setter. It is rounded, so that most batches cause no render. */
export function useProgress(): [number, ProgressListener] {
  const [fraction, setFraction] = useState(0);
  return [fraction, (value) => setFraction(Math.floor(value * STEP_COUNT) / STEP_COUNT)];
}
