import {fireEvent, screen} from '@testing-library/react-native';

export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}
