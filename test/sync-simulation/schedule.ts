import fc from 'fast-check';

export const DEVICE_COUNT = 3;

/** This device runs the older app until its 'upgradeApp' step. */
export const OLDER_DEVICE_INDEX = 0;

/** All devices write the same few records, so that conflicts are frequent. */
export const RECORDS = [
  { recordType: 'log', id: '00000000-0000-4000-8000-000000000001' },
  { recordType: 'log', id: '00000000-0000-4000-8000-000000000002' },
  { recordType: 'log', id: '00000000-0000-4000-8000-000000000003' },
  { recordType: 'drone', id: '00000000-0000-4000-8000-000000000004' },
] as const;
export type SimulatedRecord = (typeof RECORDS)[number];

export interface Write {
  record: SimulatedRecord;
  /** 'saveInvalid' saves a log entry with a date that the server rejects. */
  operation: 'save' | 'saveInvalid' | 'delete';
}

const FAULT_TYPES = ['lostRequest', 'lostResponse', 'duplicatedRequest', 'delayedRequest'] as const;

export interface SyncOptions {
  /** Affects the request with the index `requestIndex` among those of this sync. */
  networkFault?: { type: (typeof FAULT_TYPES)[number]; requestIndex: number };
  /** Happens after the server has handled the request, and before its response arrives. */
  concurrentWrite?: { write: Write; requestIndex: number };
  /** The app is killed before the SQLite statement with this index, and then restarted. */
  crashStatementIndex?: number;
}

export type Step = { deviceIndex: number } & (
  | { type: 'write'; write: Write }
  | { type: 'sync'; options: SyncOptions }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'setClockOffset'; offsetDays: number }
  | { type: (typeof PARAMETERLESS_STEP_TYPES)[number] }
);

const PARAMETERLESS_STEP_TYPES = [
  'advanceTime',
  'restartApp',
  'upgradeApp',
  'expireSession',
  'signIn',
  'deliverDelayedRequests',
  'backUpServer',
  'restoreServer',
] as const;

const write = fc.record({
  record: fc.constantFrom(...RECORDS),
  operation: fc.constantFrom('save', 'save', 'save', 'save', 'delete', 'saveInvalid'),
});
const requestIndex = fc.constantFrom(0, 0, 1, 1, 2);
const options: fc.Arbitrary<SyncOptions> = fc.oneof(
  fc.constant({}),
  fc.record(
    {
      networkFault: fc.record({ type: fc.constantFrom(...FAULT_TYPES), requestIndex }),
      concurrentWrite: fc.record({ write, requestIndex }),
    },
    { requiredKeys: [] },
  ),
  fc.record({ concurrentWrite: fc.record({ write, requestIndex }) }),
  fc.record({ crashStatementIndex: fc.nat(35) }),
);

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const offsetDays = fc.integer({ min: -5, max: 5 });
const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 7, arbitrary: fc.record({ deviceIndex, type: fc.constant('write'), write }) },
  { weight: 7, arbitrary: fc.record({ deviceIndex, type: fc.constant('sync'), options }) },
  {
    weight: 5,
    arbitrary: fc.record({ deviceIndex, type: fc.constantFrom(...PARAMETERLESS_STEP_TYPES) }),
  },
  fc.record({ deviceIndex, type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ deviceIndex, type: fc.constant('setClockOffset'), offsetDays }),
);

export const scheduleArbitrary = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' });
