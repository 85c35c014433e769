import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useThemeColors} from '../../theme/colors';

export default function BrandMark({size = 36}: {size?: number}): ReactElement {
  const {hero, accent} = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Rect width={36} height={36} rx={11} fill={hero} />
        <Path
          d="M11 10.5h14v9.5l-7 6.8-7-6.8z"
          fill={accent}
          stroke={accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
