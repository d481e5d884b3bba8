import { fireEventAsync, screen } from '@testing-library/react-native';

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

/** Waits for each button in turn, and presses it. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await fireEventAsync.press(await findButton(name));
}
