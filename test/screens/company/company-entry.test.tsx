import { CompanyEntryDetails } from '@drone-pilot/mobile/src/features/company/log/company-entry-details';
import { render, screen } from '@testing-library/react-native';
import { buildLog } from '../../support/builders/record-builders';

const TIMESTAMP = '2027-01-05T20:00:00.000Z';

it("shows the checklist's time in the zone of the entry's position", () => {
  const entry = { ...buildLog({ lat: 21.31, lon: -157.86 }), createdAt: TIMESTAMP };

  render(
    <CompanyEntryDetails
      pilotName="Survey pilot"
      entry={entry}
      checklist={{ outcome: 'go', completedAt: TIMESTAMP }}
    />,
  );

  expect(screen.getByText('Completed Jan 5, 2027, 10:00 AM HST')).toBeOnTheScreen();
});
