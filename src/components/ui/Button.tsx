import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useThemeColors} from '../../theme/colors';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/fontScales';
import {joinClasses} from '../../utils/joinClasses';
import Icon, {type IconComponent} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {containerClass: 'bg-accent', color: 'on-accent'},
  secondary: {containerClass: 'border border-foreground', color: 'foreground'},
  tonal: {containerClass: 'bg-surface-variant', color: 'foreground'},
  surface: {
    containerClass: 'border border-outline bg-surface',
    color: 'foreground',
  },
  accentTonal: {containerClass: 'bg-accent-tint', color: 'accent-text'},
  plain: {containerClass: '', color: 'foreground'},
  danger: {containerClass: 'bg-danger', color: 'on-danger'},
  dangerTonal: {containerClass: 'bg-danger-tint', color: 'danger-text'},
} as const;

const SIZE_CLASSES = {
  small: 'min-h-11 px-4',
  medium: 'min-h-[52px] px-5',
  large: 'min-h-14 px-6',
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconComponent;
  /** Defaults to true on a primary button. */
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isIconFilled = variant === 'primary',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {containerClass, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full py-2',
        containerClass,
        SIZE_CLASSES[size],
        className,
      )}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={color} isFilled={isIconFilled} />
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'headline'}
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
