import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function filterEvent(event) {
  startCrashReporting('https://key@localhost/1');
  return Sentry.init.mock.calls[0][0].beforeSend(event);
}

it('does not start Sentry without a DSN', () => {
  startCrashReporting(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends a crash without personal data', () => {
  const event = {
    release: '1.0.0',
    user: { email: 'pilot@example.com' },
    request: { url: '/briefing?lat=37.62' },
    exception: {
      values: [{ type: 'Error', value: 'params: private note', stacktrace: { frames: [] } }],
    },
  };
  expect(filterEvent(event)).toEqual({
    release: '1.0.0',
    exception: { values: [{ type: 'Error', stacktrace: { frames: [] } }] },
  });
});

it('drops an event that is not a crash', () => {
  expect(filterEvent({ message: 'opened the logbook' })).toBeNull();
});
