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
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: Props): ReactElement {
  const {containerClass, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        containerClass,
      )}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
