import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';
import { pressButton, signInAs } from '../user-actions';
import { callApi, createCompany } from './company-accounts';

let company, invitePath;
beforeEach(async () => {
  company = await createCompany();
  invitePath = await company.createInvitePath();
});

it('creates a request from an invite link', async () => {
  launchApp(await createSignedInDevice(), invitePath);
  await pressButton('Request to join');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('opens an invite while the app is running', async () => {
  launchApp(await createSignedInDevice(), '/company');
  await screen.findByRole('button', { name: 'Join' });

  act(() => router.navigate(invitePath));

  expect(await screen.findByRole('heading', { name: company.name })).toBeOnTheScreen();
});

it('keeps an invite through sign-in, a restart and Profile setup', async () => {
  const device = createTestDevice();
  launchApp(device, invitePath);
  await pressButton('Continue to sign-in');
  await signInAs(`Pilot ${randomUUID()}`);
  await screen.findByLabelText('Display name');
  relaunchApp(device);

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: company.name })).toBeOnTheScreen();
});

it('explains a revoked invite', async () => {
  await callApi(company.owner, 'DELETE', `${company.path}/invite-link`);
  launchApp(await createSignedInDevice(), invitePath);
  expect(await screen.findByText("This invite link doesn't work")).toBeOnTheScreen();
});

it('explains a truncated invite link', async () => {
  launchApp(createTestDevice(), invitePath.slice(0, -1));
  expect(await screen.findByText("This invite link doesn't work")).toBeOnTheScreen();
});

it('tells a member of another company to leave it first', async () => {
  const otherCompany = await createCompany();
  launchApp(await otherCompany.addMember(), invitePath);
  expect(await screen.findByText(new RegExp(`Leave ${otherCompany.name} first`))).toBeOnTheScreen();
});
