import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';
import { fillField, pressButton } from '../user-actions';

const FIELD_LABEL = 'Airport or place';

async function launchAndType(text: string, { isOnline = true } = {}) {
  const device = await createSignedInDevice();
  device.setOnline(isOnline);
  launchApp(device, '/notams');
  await fillField(FIELD_LABEL, text);
  return device;
}

function submitSearch() {
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
}

function listSearchPaths({ requestUrls }: TestDevice) {
  return requestUrls.map((url) => url.pathname).filter((path) => /^.(places|addresses)/.test(path));
}

it('sends an address only when it is submitted', async () => {
  const device = await launchAndType('621 Magn');
  await fillField(FIELD_LABEL, '621 Magnolia Ave, Millbrae');

  await pressButton(/^Find this address/);

  await screen.findByText(/around 621 Magnolia Ave, Millbrae, CA/);
  expect(listSearchPaths(device)).toEqual(['/addresses/search']);
});

it('lists the matches of an ambiguous address', async () => {
  await launchAndType('501 Main St');
  submitSearch();
  expect(await screen.findAllByRole('button', { name: /^501 Main St, / })).toHaveLength(2);
});

it('offers the ZIP code of an unknown address as an area', async () => {
  await launchAndType('9 New St, Oakland, CA 94621');
  submitSearch();
  await screen.findByText(/^That address wasn't found/);
  expect(screen.getByRole('button', { name: /^Area · ZIP code near/ })).toBeOnTheScreen();
});

it('says what to do if the geocoder fails', async () => {
  const device = await launchAndType('501 Main St');
  device.stubResponse('/addresses/search', { code: 'source_unavailable', message: '' }, 503);
  submitSearch();
  expect(await screen.findByText(/^Address search isn't answering/)).toBeOnTheScreen();
});

it('says how to copy the coordinates of a short link', async () => {
  await launchAndType('https://maps.app.goo.gl/AbC123');
  expect(await screen.findByText(/copy the coordinates/)).toBeOnTheScreen();
});

it('finds the position of a map link offline', async () => {
  await launchAndType('https://maps.apple.com/?ll=37.7749,-122.4194', { isOnline: false });
  submitSearch();
  expect(await screen.findByText(/around 37.7749, -122.4194/)).toBeOnTheScreen();
});

it('says that a name search needs a connection', async () => {
  await launchAndType('oakland', { isOnline: false });
  expect(await screen.findByText(/^Search by name or address needs a/)).toBeOnTheScreen();
});

it('lists a recent site after an offline restart', async () => {
  const device = await launchAndType('khaf');
  await pressButton(/^Half Moon Bay/);
  await screen.findByRole('button', { name: 'Recent sites' });
  device.setOnline(false);
  relaunchApp(device, '/notams');

  await pressButton('Recent sites');

  expect(screen.getByRole('button', { name: /^Half Moon Bay/ })).toBeOnTheScreen();
});

it('finds a recent site by its name offline', async () => {
  const device = await launchAndType('khaf');
  await pressButton(/^Half Moon Bay/);
  act(() => device.setOnline(false));

  await fillField(FIELD_LABEL, 'moon');

  expect(await screen.findByRole('button', { name: /^Half Moon Bay/ })).toBeOnTheScreen();
});
