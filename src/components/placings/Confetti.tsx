import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {type ColorToken, LIGHT_COLORS} from '../../theme/colors';

const CONFETTI: [x: number, y: number, degrees: number, color: ColorToken][] = [
  [22, 34, 25, 'palette-gold'],
  [58, 16, -40, 'palette-sky'],
  [48, 74, 70, 'palette-pink'],
  [18, 118, -20, 'accent'],
  [62, 142, 45, 'palette-iris'],
  [250, 22, 35, 'palette-pink'],
  [292, 48, -30, 'palette-iris'],
  [264, 88, 80, 'palette-gold'],
  [296, 126, 20, 'palette-sky'],
  [252, 146, -55, 'accent'],
];

/** Decorates the top of its parent. */
export default function Confetti(): ReactElement {
  return (
    <View aria-hidden className="absolute left-0 right-0 top-2">
      <Svg width="100%" height={170} viewBox="0 0 320 170">
        {CONFETTI.map(([x, y, degrees, color]) => (
          <Rect
            key={x}
            x={x}
            y={y}
            width={6}
            height={12}
            rx={2}
            fill={LIGHT_COLORS[color]}
            transform={`rotate(${degrees} ${x} ${y})`}
          />
        ))}
      </Svg>
    </View>
  );
}
