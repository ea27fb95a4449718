// The entry point of `npm run test:sync`. See docs/sync.md.
import { z } from 'zod';
import { simulateSync } from './simulate-sync';

const PROGRESS_INTERVAL = 100;

const { SYNC_SEED: seed, SYNC_RUN_COUNT: runCount } = z
  .object({
    SYNC_SEED: z.coerce.number().int().default(1),
    SYNC_RUN_COUNT: z.coerce.number().int().positive().default(200),
  })
  .parse(process.env);

let passedCount = 0;
await simulateSync({
  seed,
  runCount,
  onSchedulePassed() {
    if (++passedCount % PROGRESS_INTERVAL === 0) console.log(`${passedCount} schedules passed`);
  },
});
console.log(`seed ${seed}: ${runCount} schedules, no divergence and no lost entry`);
