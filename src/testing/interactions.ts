import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the button is on the screen and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
