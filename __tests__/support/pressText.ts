import {screen} from '@testing-library/react-native';

import {pressElement} from './pressElement';

export async function pressText(text: string): Promise<void> {
  await pressElement(await screen.findByText(text));
}
