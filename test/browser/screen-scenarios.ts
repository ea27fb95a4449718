import type { Page } from '@playwright/test';
import { purchaseCompanyPlan, logTaggedFlight, registerFromInvite } from './company-actions';
import { inspectOfflineScreens } from './offline-scenario';
import {
  chooseCsvFile,
  completeRun,
  fillField,
  generateAccountName,
  grantLocation,
  openTab,
  pressButton,
  registerPilot,
  signInAs,
  waitForText,
} from './page-actions';
import { inspectOffline, OFFLINE_TEXT, type InspectScreen } from './screen-inspection';

const POSITION_QUERY = 'lat=37.6189&lon=-122.375';

/** Each path maps to text that its screen shows once it has loaded. */
const LOADED_TEXT_BY_PATH = {
  '/': 'METAR KSFO',
  '/checklist': 'Survey wing',
  '/runs': 'Past checklists',
  '/custom-items': 'Gimbal cover removed',
  '/custom-item': 'New item',
  '/logbook': 'Quarry survey, Sunol',
  '/log-entry': 'Total flight time',
  '/flight-timer': 'Flight timer',
  '/recently-deleted': 'Recently deleted',
  '/station-search': 'Station search',
  [`/briefing?${POSITION_QUERY}`]: 'Class B',
  [`/notams?${POSITION_QUERY}`]: 'SFO 01/004',
  '/tfrs': 'TFRs not on the map',
  '/more': 'Create or join a team',
  '/fleet': 'In service',
  '/drone': 'New drone',
  '/batteries': 'Mavic pack 1',
  '/battery': 'How many',
  '/incidents': 'FAA report may be',
  '/edit-incident': 'What happened',
  '/company': 'What a company sees',
  '/create-company': 'Company name',
  '/join-company': 'Join a company',
  '/settings': 'Edit profile',
  '/edit-profile': 'Remote pilot certificate number',
  '/contact-support': 'How can we help?',
  '/data-credits': 'Data credits',
  '/delete-account': 'Type DELETE to confirm',
  '/sign-in-again': 'Sign in again',
  '/unknown-path': 'Not found',
};

/** The paths whose screen changes when the connection is lost, and text that it then shows. */
const OFFLINE_TEXT_BY_PATH: Record<string, string> = {
  '/': OFFLINE_TEXT,
  '/recently-deleted': OFFLINE_TEXT,
  '/station-search': OFFLINE_TEXT,
  [`/briefing?${POSITION_QUERY}`]: 'Last known:',
  [`/notams?${POSITION_QUERY}`]: 'This is a saved result',
  '/company': OFFLINE_TEXT,
  '/create-company': OFFLINE_TEXT,
  '/join-company': OFFLINE_TEXT,
  '/contact-support': OFFLINE_TEXT,
  '/delete-account': OFFLINE_TEXT,
  '/sign-in-again': OFFLINE_TEXT,
};

async function inspectSampleAccountScreens(page: Page, inspectScreen: InspectScreen) {
  await grantLocation(page);
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'Map');
  await pressButton(page, 'Layers and legend');
  await inspectScreen(page, 'Map layers');
  await fillField(page, 'Search places', 'KSFO');
  await page.keyboard.press('Enter');
  await waitForText(page, 'Grid ceiling 0 ft');
  await inspectScreen(page, 'Map point');
  await inspectOffline(page, inspectScreen, 'Map point', 'Offline.');

  await page.goto('/station-search');
  await fillField(page, 'Station or place', '621 Magnolia Ave');
  await page.keyboard.press('Enter');
  await waitForText(page, 'Use this point');
  await inspectScreen(page, '/site-picker');

  for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
    await page.goto(path);
    await waitForText(page, loadedText);
    await inspectScreen(page, path);
    const offlineText = OFFLINE_TEXT_BY_PATH[path];
    if (offlineText) await inspectOffline(page, inspectScreen, path, offlineText);
  }
}

async function inspectAircraftScreens(page: Page, inspectScreen: InspectScreen) {
  await signInAs(page, 'Sample pilot');
  await openTab(page, 'More');
  await pressButton(page, /^Fleet/);
  await pressButton(page, /^Inspection quad Mavic/);
  await waitForText(page, 'Clean motors');
  await inspectScreen(page, 'Aircraft');

  for (const [buttonLabel, title] of [
    ['Add task', 'New task'],
    ['Record defect', 'New defect'],
    ['Log service', 'New service entry'],
  ] as const) {
    await pressButton(page, buttonLabel);
    await waitForText(page, title);
    await inspectScreen(page, title);
    await pressButton(page, 'Close');
  }
}

async function inspectFirstFlightScreens(page: Page, inspectScreen: InspectScreen) {
  await page.goto('/');
  await waitForText(page, 'Sign in with Google');
  await inspectScreen(page, 'Sign-in');
  await signInAs(page, generateAccountName());
  await waitForText(page, 'Wrong account?');
  await inspectScreen(page, 'Profile setup');
  await pressButton(page, 'Save');
  await waitForText(page, 'Log your first flight');
  await inspectScreen(page, 'Empty Home');

  await pressButton(page, 'Start checklist');
  await page.getByRole('radio', { name: /^Multirotor/ }).click();
  await pressButton(page, 'Start Multirotor checklist');
  await page.getByRole('radio', { name: /^Fail: Airframe/ }).click();
  await inspectScreen(page, 'Checklist run');
  await pressButton(page, /^Say what's wrong/);
  await inspectScreen(page, 'Checklist note');
  await pressButton(page, /^Rate the worst hazard/);
  await inspectScreen(page, 'Risk matrix');
  await pressButton(page, /Details/);
  await inspectScreen(page, 'Checklist details');
  await pressButton(page, 'Continue checklist');
  await completeRun(page);
  await waitForText(page, 'Log this flight');
  await inspectScreen(page, 'Checklist record');

  await pressButton(page, 'Log this flight');
  await pressButton(page, 'Save');
  await waitForText(page, 'Not saved.');
  await inspectScreen(page, 'Log entry with errors');
  await pressButton(page, /^Multirotor checklist/);
  await page.waitForURL(/\/linked-run/);
  await waitForText(page, '1 item failed.');
  await inspectScreen(page, '/linked-run');
}

async function inspectImportScreens(page: Page, inspectScreen: InspectScreen) {
  await registerPilot(page);
  await page.goto('/import');
  await waitForText(page, 'Choose a file');
  await inspectScreen(page, 'Import');

  await chooseCsvFile(page, 'Date,Site,Hours\n2026-03-07,Quarry,1\ninvalid,Pier,1\n');
  await waitForText(page, 'Import 1 entry');
  await inspectScreen(page, 'Import preview');
  await pressButton(page, /columns/i);
  await waitForText(page, 'Show preview');
  await inspectScreen(page, 'Column mapping');
}

async function inspectCompanyScreens(page: Page, inspectScreen: InspectScreen) {
  await registerPilot(page);
  await purchaseCompanyPlan(page);
  await pressButton(page, 'Create invite link');
  const inviteUrl = await page.getByText('/invite/').innerText();
  const pilotPage = await page
    .context()
    .browser()!
    .newPage({
      baseURL: new URL(page.url()).origin,
      viewport: page.viewportSize(),
    });
  await pilotPage.goto(inviteUrl);
  await waitForText(pilotPage, 'Continue to sign-in');
  await inspectScreen(pilotPage, 'Invite link');
  await registerFromInvite(pilotPage, inviteUrl);

  await page.reload();
  await waitForText(page, 'Approve');
  await inspectScreen(page, 'Company of an owner');
  await inspectOffline(page, inspectScreen, 'Company of an owner');
  await pressButton(page, /^Approve/);
  await pilotPage.getByRole('button', { name: 'Leave' }).waitFor();
  await inspectScreen(pilotPage, 'Company of a member');
  await inspectOffline(pilotPage, inspectScreen, 'Company of a member');
  await logTaggedFlight(pilotPage, 'North quarry');
  await pilotPage.close();

  await page
    .getByRole('button', { name: /^Pilot / })
    .filter({ hasNotText: 'You' })
    .click();
  await inspectScreen(page, 'Member');
  await inspectOffline(page, inspectScreen, 'Member');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Company log');
  await waitForText(page, 'North quarry');
  await inspectScreen(page, 'Company log');
  await inspectOffline(page, inspectScreen, 'Company log');
  await pressButton(page, /^North quarry/);
  await waitForText(page, 'Company flight');
  await inspectScreen(page, 'Company flight');
  await inspectOffline(page, inspectScreen, 'Company flight');
  await page.goto(inviteUrl);
  await waitForText(page, 'already a member');
  await inspectScreen(page, 'Invite');
  await inspectOffline(page, inspectScreen, 'Invite');
}

async function inspectManagementScreens(page: Page, inspectScreen: InspectScreen) {
  await signInAs(page, 'Chief pilot');
  await openTab(page, 'More');
  await pressButton(page, /^Company/);
  await waitForText(page, 'This month');
  await inspectScreen(page, 'Company overview');
  for (const [rowName, loadedText] of [
    [/^Company fleet/, 'FA3SAMPLE3'],
    [/^Thermal 1/, 'Grounded the drone'],
    [/^Company checklist items/, 'Landing strip'],
    [/^Checklist records/, 'Levee survey'],
    [/^No-go/, 'Failed items'],
    [/^Insurer's report/, 'of flights'],
  ] as const) {
    await pressButton(page, rowName);
    await waitForText(page, loadedText);
    await inspectScreen(page, rowName.source);
    await pressButton(page, 'Go back');
  }
}

export const SCREEN_SCENARIOS = {
  'the sample account': inspectSampleAccountScreens,
  'an aircraft': inspectAircraftScreens,
  'a first flight': inspectFirstFlightScreens,
  'a first flight with no signal': inspectOfflineScreens,
  'an import': inspectImportScreens,
  'a company': inspectCompanyScreens,
  'the sample company': inspectManagementScreens,
};
