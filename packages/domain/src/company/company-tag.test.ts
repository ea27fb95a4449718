import { expect, it } from 'vitest';
import { describeRevealedFlights, describeTagVisibility } from './company-tag';

const status = {
  activeCompany: { id: 'active', name: 'Ridge Survey', isOwner: false },
  requestedCompanies: [],
  formerCompanies: [
    { id: 'former', name: 'Harbor Aerial', leaveDate: '2026-06-30' },
    { id: 'removed', name: 'Mesa Mapping', leaveDate: '2026-03-31', wasRemoved: true },
  ],
  checkout: null,
};

it.each([
  [null, '2026-07-01', 'Only you can see this entry'],
  ['active', '2026-07-01', 'Ridge Survey can see this entry'],
  ['former', '2026-06-30', 'You left Harbor Aerial on Jun 30, 2026. It can still see this entry'],
  ['former', '2026-07-01', "It can't see flights after that date"],
  ['removed', '2026-03-31', 'Mesa Mapping removed you on Mar 31, 2026'],
  ['deleted', '2026-06-30', 'no company can see this entry'],
])('describes companyId %s on %s as "%s"', (companyId, date, expectedText) => {
  expect(describeTagVisibility(status, { companyId, date })).toContain(expectedText);
});

it('does not describe a tagged entry as private while the status is unknown', () => {
  expect(describeTagVisibility(null, { companyId: 'active', date: '2026-07-01' })).toContain(
    'A company may see this entry',
  );
});

it('counts the revealed flights beyond the first five', () => {
  const flights = Array(7).fill({ date: '2026-07-01', locationName: 'Quarry' });
  expect(describeRevealedFlights(flights)).toContain('Jul 1, 2026 · Quarry\nand 2 earlier flights');
});
