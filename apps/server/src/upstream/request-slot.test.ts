import { randomUUID } from 'node:crypto';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { times } from 'remeda';
import { afterAll, expect, it } from 'vitest';
import { reserveRequestSlot } from './request-slot';

const { database, close } = await createTestServer();
afterAll(close);

function createFixture(intervalMs: number) {
  const clock = createTestClock();
  const request = { provider: randomUUID(), intervalMs, maxWaitMs: 8000 };
  return {
    clock,
    reserveSlot: () => reserveRequestSlot(database, request, clock.getCurrentTime()),
  };
}

it('spaces concurrent reservations by intervalMs', async () => {
  const waitsMs = await Promise.all(times(3, createFixture(4000).reserveSlot));
  expect(new Set(waitsMs)).toEqual(new Set([0, 4000, 8000]));
});

it('rejects a wait longer than maxWaitMs', async () => {
  const { reserveSlot } = createFixture(8001);
  await reserveSlot();
  await expect(reserveSlot()).rejects.toThrow('within 8000 ms');
});

it('reserves nothing for a rejected request', async () => {
  const { clock, reserveSlot } = createFixture(60_000);
  await Promise.allSettled(times(3, reserveSlot));
  clock.advanceTime(60_000);

  expect(await reserveSlot()).toBe(0);
});

it('allows no burst after an idle period', async () => {
  const { clock, reserveSlot } = createFixture(1000);
  await reserveSlot();
  clock.advanceTime(60_000);
  await reserveSlot();

  expect(await reserveSlot()).toBe(1000);
});
