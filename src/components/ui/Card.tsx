import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Touchable from './Touchable';

const VARIANT_CLASSES = {
  surface: 'rounded-card border border-outline bg-surface',
  selected: 'rounded-card border border-foreground bg-surface',
  inset: 'rounded-field bg-background',
  hero: 'overflow-hidden rounded-card border border-hero bg-hero p-5 dark:border-outline',
};

interface Props extends ViewProps {
  /** `inset` is a recessed panel inside a card or sheet. */
  variant?: keyof typeof VARIANT_CLASSES;
  hasPadding?: boolean;
  /** Makes the card one button, which must contain no other control. */
  onPress?: () => void;
}

export default function Card({
  variant = 'surface',
  hasPadding = true,
  onPress,
  className,
  ...viewProps
}: Props): ReactElement {
  const cardClass = joinClasses(
    VARIANT_CLASSES[variant],
    hasPadding && 'p-4',
    className,
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={cardClass} {...viewProps} />
  ) : (
    <View className={cardClass} {...viewProps} />
  );
}
