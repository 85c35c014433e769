import type {ReactElement} from 'react';
import {joinClasses} from '../../utils/joinClasses';
import Icon, {type IconComponent} from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  surface: {
    containerClass: 'border border-outline bg-surface',
    color: 'foreground',
  },
  tonal: {containerClass: 'bg-surface-variant', color: 'foreground'},
  solid: {containerClass: 'bg-foreground', color: 'background'},
  plain: {containerClass: '', color: 'foreground-subtle'},
  danger: {containerClass: '', color: 'danger-text'},
} as const;

interface Props {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'medium',
  isDisabled = false,
}: Props): ReactElement {
  const {containerClass, color} = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'items-center justify-center rounded-full',
        isLarge ? 'h-14 w-14' : 'h-11 w-11',
        containerClass,
      )}>
      <Icon icon={icon} color={color} size={isLarge ? 26 : 20} />
    </Touchable>
  );
}
