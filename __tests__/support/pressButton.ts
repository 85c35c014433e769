import {fireEventAsync, screen} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', {name});
  // A lazy screen can replace its fallback, and the found button, before `findByRole` resolves.
  await fireEventAsync.press(screen.getByRole('button', {name}));
}
