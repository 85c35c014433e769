import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useThemeColors} from '../../../theme/colors';

export default function BallparkArtwork(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center bg-accent-tint">
      <Svg width={200} height={140} viewBox="0 0 200 140">
        <G
          fill={colors.accent}
          fillOpacity={0.22}
          stroke={colors['accent-text']}
          strokeWidth={1.75}
          strokeLinejoin="round">
          <Path d="M100 126L21 47a112 112 0 0 1 158 0z" />
          <Path d="M58 84a46 46 0 0 1 84 0" fill="none" />
          <Path d="M100 126L70 96l30-30 30 30z" />
          <Circle cx={100} cy={96} r={4.5} />
        </G>
      </Svg>
    </View>
  );
}
