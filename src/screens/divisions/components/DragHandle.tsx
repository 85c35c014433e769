import HambergerMenu from 'iconsax-react-native/dist/esm/HambergerMenu';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import Icon from '../../../components/ui/Icon';
import type {Team} from '../../../services/generated/api';
import type {DragControls} from '../hooks/useTeamDrag';

interface Props {
  team: Team;
  controls: DragControls;
}

/** Hidden from screen readers, which use the team's "Move to" action. */
export default function DragHandle({team, controls}: Props): ReactElement {
  const {pointerY, startDrag, endDrag} = controls;
  const gesture = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 1,
    activeCursor: 'grabbing',
    onActivate: event => {
      'worklet';
      pointerY.set(event.absoluteY);
      scheduleOnRN(startDrag, team);
    },
    onUpdate: event => {
      'worklet';
      pointerY.set(event.absoluteY);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(endDrag, team, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID={`drag-handle-${team.id}`}
        collapsable={false}
        className="h-12 w-11 items-center justify-center web:cursor-grab">
        <Icon icon={HambergerMenu} color="foreground-subtle" />
      </View>
    </GestureDetector>
  );
}
