import {fireEventAsync, screen} from '@testing-library/react-native';

export async function pressText(text: string): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}
