import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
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

/** True where chips use smaller text and padding, so that their row fits without scrolling. */
export const IsCompactChipContext = createContext(false);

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
  const isCompact = useContext(IsCompactChipContext);
  const regularSpacing = kind === 'choice' ? 'gap-1 px-3.5' : 'gap-1 px-3';
  const role = ROLES[kind];
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-11 min-w-11 max-w-64 flex-row items-center justify-center rounded-full border',
        isCompact ? 'gap-0.5 px-2' : regularSpacing,
        isSelected
          ? 'border-foreground bg-foreground'
          : 'border-outline bg-surface dark:border-outline-strong/50',
      )}>
      {leading}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink">
        {label}
      </Text>
      {kind === 'menu' && (
        <Icon icon={ArrowDown2} size={isCompact ? 12 : 14} color={color} />
      )}
    </Touchable>
  );
}
