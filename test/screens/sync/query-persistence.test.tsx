import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
import { PERSISTED_QUERY_OPTIONS } from '@drone-pilot/mobile/src/api/query-persistence';
import { WEATHER_PATH } from '@drone-pilot/mobile/src/features/weather/use-weather';
import { omit } from 'remeda';
import { runSignedIn } from '../account/account-fixtures';
import { createSignedInDevice } from '../test-account';

it.each([
  ['restores a report of the current shape', [], true],
  ['drops a report that lacks a required field', ['center'], false],
])('%s', async (_title, omittedFieldNames, expectedIsRestored) => {
  const device = await createSignedInDevice(async ({ apiClient, queryClient }) => {
    const report = await apiClient.sendRequest(WEATHER_PATH, {
      query: { lat: 37.62, lon: -122.38 },
      responseSchema: weatherReportSchema,
    });
    await queryClient.fetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: [WEATHER_PATH],
      queryFn: () => omit(report, omittedFieldNames),
    });
  });

  const data = await runSignedIn(device, device.accountName, async ({ queryClient }) =>
    queryClient.getQueryData([WEATHER_PATH]),
  );

  expect(data !== undefined).toBe(expectedIsRestored);
});
