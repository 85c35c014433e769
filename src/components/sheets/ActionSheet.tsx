import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSheetDismissal} from '../../hooks/ui/useSheetDismissal';
import type {IconComponent} from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Sheet from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export default function ActionSheet({
  actions,
  ...sheetProps
}: Props): ReactElement {
  const dismissal = useSheetDismissal();

  function selectAction({onPress}: SheetAction): void {
    dismissal.runAfterDismissal(() => {
      sheetProps.onClose();
      onPress();
    });
  }

  return (
    <Sheet dismissal={dismissal} {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger-text' : 'foreground'}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
