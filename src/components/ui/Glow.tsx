import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useThemeColors} from '../../theme/colors';

interface Props {
  opacity: number;
}

/** Fills its parent with an accent gradient that fades from the top right corner. */
export default function Glow({opacity}: Props): ReactElement {
  const gradientId = useId();
  const {accent} = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={96}
            cy={0}
            r={96}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={accent} stopOpacity={opacity} />
            <Stop
              offset={0.55}
              stopColor={accent}
              stopOpacity={opacity * 0.35}
            />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
