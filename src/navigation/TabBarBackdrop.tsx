import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useThemeColors} from '../theme/colors';

/** Fades the content behind the tab bar into the background, which separates the bar from the cards. */
export default function TabBarBackdrop({
  height,
}: {
  height: number;
}): ReactElement {
  const gradientId = useId();
  const {background} = useThemeColors();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0 bottom-0"
      style={{height}}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
