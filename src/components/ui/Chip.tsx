import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import type {ReactElement, ReactNode} from 'react';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/fontScales';
import {joinClasses} from '../../utils/joinClasses';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ROLES = {
  choice: 'radio',
  toggle: 'checkbox',
  menu: 'button',
  action: 'button',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `choice` is one of several, `toggle` is on or off, and `menu` opens a sheet. */
  kind?: keyof typeof ROLES;
  isSelected?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  kind = 'choice',
  isSelected = false,
  leading,
  accessibilityLabel,
}: Props): ReactElement {
  const role = ROLES[kind];
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-11 min-w-11 max-w-64 flex-row items-center justify-center gap-1 rounded-full border',
        kind === 'choice' ? 'px-3.5' : 'px-3',
        isSelected
          ? 'border-foreground bg-foreground'
          : 'border-outline bg-surface',
      )}>
      {leading}
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink">
        {label}
      </Text>
      {kind === 'menu' && <Icon icon={ArrowDown2} size={14} color={color} />}
    </Touchable>
  );
}
