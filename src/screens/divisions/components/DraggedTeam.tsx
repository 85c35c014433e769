import HambergerMenu from 'iconsax-react-native/dist/esm/HambergerMenu';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import {useContentPadding} from '../../../hooks/ui/useContentPadding';
import type {Extent} from '../dragGeometry';

const HEIGHT = 52;

interface Props {
  name: string;
  pointerY: SharedValue<number>;
  viewport: Extent;
}

/** The copy of a team's row that follows the pointer. */
export default function DraggedTeam({
  name,
  pointerY,
  viewport: {top, bottom},
}: Props): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          clamp(pointerY.get() - HEIGHT / 2, top, bottom - HEIGHT) - top,
      },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          position: 'absolute',
          top: 0,
          width: '100%',
          paddingHorizontal,
          pointerEvents: 'none',
        },
        animatedStyle,
      ]}>
      <View
        className="mx-1.5 flex-row items-center gap-3 rounded-field bg-foreground px-3"
        style={{height: HEIGHT}}>
        <TeamMonogram teamName={name} />
        <Text
          variant="headline"
          color="background"
          numberOfLines={1}
          className="flex-1">
          {name}
        </Text>
        <Icon icon={HambergerMenu} color="background" />
      </View>
    </Animated.View>
  );
}
