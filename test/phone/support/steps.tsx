import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { Client } from '@vault/core';
import { Modal, Platform } from 'react-native';
import { App } from '../../../app/src/shell/app';
import { netInfoModule } from './net-info';
import type { TestPhone } from './phone';

const startSession = jest.spyOn(Client.prototype, 'startSession');
const unlock = jest.spyOn(Client.prototype, 'unlock');

/** A phone ends the app's process. Here the clients that opened a session must be closed, to stop their timers. */
async function closeClients(): Promise<void> {
  const clients = [...startSession.mock.contexts, ...unlock.mock.contexts];
  await act(() => Promise.all(clients.map((client) => client.close())));
}

const consoleError = jest.spyOn(console, 'error').mockImplementation();

afterEach(async () => {
  await closeClients();
  // Real timers and server responses update the screens between a test's steps, which React reports as an error.
  const errors = consoleError.mock.calls.filter(([message]) => !String(message).includes('act(...)'));
  consoleError.mockClear();
  expect(errors).toEqual([]);
});

export function launchApp(phone: TestPhone): void {
  render(<App platform={phone.createPlatform()} />);
}

export async function restartApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await closeClients();
  launchApp(phone);
}

export function turnOnAirplaneMode(phone: TestPhone): void {
  phone.libraries.fetch.mockRejectedValue(new Error('The Internet connection appears to be offline'));
  act(() => netInfoModule.setConnected(false));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, busy: false, disabled: false }));
}

export async function chooseInSheet(name: string): Promise<void> {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  await userEvent.press(within(sheet).getByRole('button', { name }));
  if (Platform.OS === 'ios') fireEvent(sheet, 'dismiss');
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHome() {
  return screen.findByRole('tab', { name: 'Vault' });
}

export async function submitNewFamily(): Promise<void> {
  await pressButton('Create family');
  await fillField('Your name', 'Ada');
  await fillField('Family name', 'The Okafors');
  await pressButton('Create passkey');
}

/** Returns the code's groups of four characters. */
export async function readRecoveryCode(): Promise<string[]> {
  const card = within(await screen.findByLabelText('Recovery code'));
  return card.getByText(/\w{4}/).children.join('').split(/\s/);
}

export async function signUp(phone: TestPhone): Promise<void> {
  launchApp(phone);
  await submitNewFamily();
  const code = (await readRecoveryCode()).join('');
  await pressButton('I’ve saved it');
  for (const input of await screen.findAllByLabelText(/^No\. \d+$/)) {
    const position = Number(input.props['aria-label'].replace('No. ', ''));
    fireEvent.changeText(input, code[position - 1]);
  }
  await pressButton('Continue');
  await findHome();
}
