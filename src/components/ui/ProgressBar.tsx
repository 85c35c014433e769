import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  isOnHero?: boolean;
}

export default function ProgressBar({
  fraction,
  label,
  isOnHero = false,
}: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={joinClasses(
        'h-2 overflow-hidden rounded-full',
        isOnHero ? 'bg-hero-variant' : 'bg-surface-variant',
      )}>
      <View
        className="h-2 rounded-full bg-accent"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
