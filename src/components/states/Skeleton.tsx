import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';

/** A loading placeholder. `className` sets its size. */
export default function Skeleton({
  className,
}: {
  className: string;
}): ReactElement {
  return (
    <View
      className={joinClasses('max-w-full rounded-card bg-outline', className)}
    />
  );
}
