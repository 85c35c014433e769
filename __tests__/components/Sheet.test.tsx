import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import Sheet from '../../src/components/sheets/Sheet';

async function pressAndroidBack(hasUnsavedChanges) {
  const onClose = jest.fn();
  render(
    <Sheet
      isOpen
      title="Edit team"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    />,
  );
  fireEvent(await screen.findByText('Edit team'), 'requestClose');
  return onClose;
}

test('Android back closes the sheet', async () => {
  expect(await pressAndroidBack(false)).toHaveBeenCalledTimes(1);
});

test('a sheet with unsaved changes closes only after confirmation', async () => {
  const onClose = await pressAndroidBack(true);
  expect(onClose).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByText('Discard changes'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<Sheet isOpen title="Time zone" onClose={() => {}} />);
  await screen.findByText('Time zone');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
