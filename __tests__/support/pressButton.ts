import {fireEvent, screen} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await screen.findByRole('button', {name});
  // A lazy screen can replace its fallback, and the found button, before `findByRole` resolves.
  fireEvent.press(screen.getByRole('button', {name}));
}
