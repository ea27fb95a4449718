import { expect, it, vi } from 'vitest';
import { simulateSync } from './simulate-sync';

it('converges to the model in 30 schedules', { timeout: 180_000 }, async () => {
  const onSchedulePassed = vi.fn();
  await simulateSync({ seed: 2, runCount: 30, onSchedulePassed });
  expect(onSchedulePassed).toHaveBeenCalledTimes(30);
});
