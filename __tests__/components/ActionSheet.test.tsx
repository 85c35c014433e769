import {render, screen} from '@testing-library/react-native';
import Trash from 'iconsax-react-native/dist/esm/Trash';

import ActionSheet from '../../src/components/sheets/ActionSheet';
import {FontScaleContext} from '../../src/theme/useFontScale';

test('a destructive action keeps the danger color at 200% text', async () => {
  const action = {
    label: 'Delete team',
    icon: Trash,
    isDestructive: true,
    onPress: jest.fn(),
  };
  render(
    <FontScaleContext value={2}>
      <ActionSheet
        isOpen
        title="Hawks"
        actions={[action]}
        onClose={jest.fn()}
      />
    </FontScaleContext>,
  );

  expect(await screen.findByText('Delete team')).toHaveProp(
    'className',
    expect.stringContaining('text-danger-text'),
  );
});
