import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';

/** A Pressable with the button role and the shared pressed and disabled styles. */
export default function Touchable({
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={joinClasses(
        'active:opacity-60',
        pressableProps.disabled === true && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
