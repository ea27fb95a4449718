import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, AppState, type Role } from 'react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(label: string) {
  fireEvent.press(await screen.findByLabelText(`${label} tab`));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function turnSwitchOn(label: string) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
}

/** Presses Save and waits until the form has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Save' }).length).toBe(0));
}

export async function signInAs(accountName: string) {
  await pressButton('Sign in with Google');
  await fillField('Other account', accountName);
  fireEvent(screen.getByLabelText('Other account'), 'submitEditing');
}

/** Answers every later native alert with the button `buttonLabel`. Returns the spy on the alerts. */
export function answerAlertsWith(buttonLabel: string) {
  return jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find((button) => button.text === buttonLabel)?.onPress?.();
  });
}

/** Sends the app to the background and back. Call it inside `act`. */
export function returnToForeground() {
  for (const status of ['background', 'active'] as const) {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  }
}
