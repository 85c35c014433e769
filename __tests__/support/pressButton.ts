import {screen} from '@testing-library/react-native';

import {pressElement} from './pressElement';

export async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', {name});
  // A lazy screen can replace its fallback, and the found button, before `findByRole` resolves.
  await pressElement(screen.getByRole('button', {name}));
}
