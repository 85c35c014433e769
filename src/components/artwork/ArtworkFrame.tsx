import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useThemeColors} from '../../theme/colors';

/** The backdrop, 200 by 150 canvas and default stroke and fill of every artwork. */
export default function ArtworkFrame({
  scale = 1,
  children,
}: PropsWithChildren<{scale?: number}>): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={150 * scale} viewBox="0 0 200 150">
        <Circle cx={100} cy={75} r={70} fill={colors['artwork-backdrop']} />
        <Circle cx={20} cy={104} r={4} fill={colors['palette-iris']} />
        <Circle cx={184} cy={92} r={3} fill={colors['palette-peach']} />
        <Path
          d="M24 32v12M18 38h12M176 26v8M172 30h8"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <G
          fill={colors['on-hero']}
          stroke={colors['on-accent']}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
