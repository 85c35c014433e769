import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {LIGHT_COLORS} from '../../theme/colors';

const SEAM_PATH_RADIUS = 20;

interface Props {
  x: number;
  y: number;
  radius: number;
}

export default function Ball({x, y, radius}: Props): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} />
      <G
        transform={`translate(${x} ${y}) rotate(30) scale(${radius / SEAM_PATH_RADIUS})`}>
        <Path
          d="M-12-13q11 13 0 26M12-13q-11 13 0 26M-11-6l5-2M-9 0h5M-11 6l5 2M11-6l-5-2M9 0H4M11 6l-5 2"
          fill="none"
          stroke={LIGHT_COLORS.danger}
          strokeWidth={1.7}
        />
      </G>
    </>
  );
}
