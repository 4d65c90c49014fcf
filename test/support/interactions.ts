import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

import {getCurrentRoute} from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function pressDialogButton(name: string | RegExp) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await userEvent.press(within(dialog).getByRole('button', {name}));
}

export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(name: string, params?: object) {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({name, ...(params && {params})}),
  );
}
