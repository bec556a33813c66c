import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './server/fakeServer';

/** Presses the last match, which is the one on the topmost screen or sheet. */
export async function pressElement(
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await act(flushPromises);
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export async function fillField(label: string, value: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, value);
  await act(flushPromises);
}
