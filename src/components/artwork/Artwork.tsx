import type {ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../theme/colors';
import ArtworkFrame from './ArtworkFrame';
import Ball from './Ball';

// These tokens have the same value in both themes.
const {
  accent,
  'palette-gold': gold,
  'palette-iris': iris,
  'palette-sky': sky,
} = LIGHT_COLORS;

const SHAPES = {
  search: (
    <>
      <Path d="M117 99l9-9 27 25a7.5 7.5 0 0 1-11 11z" fill={iris} />
      <Circle cx={94} cy={66} r={38} fill={accent} />
      <Ball x={94} y={66} radius={26} />
    </>
  ),
  schedule: (
    <>
      <Rect x={54} y={36} width={88} height={78} rx={14} />
      <Path
        d="M54 60V50a14 14 0 0 1 14-14h60a14 14 0 0 1 14 14v10z"
        fill={accent}
      />
      <Path d="M76 28v16M120 28v16M68 76h8M86 76h36M68 88h8M86 88h26M68 100h8M86 100h18" />
      <Ball x={138} y={108} radius={18} />
    </>
  ),
  bracket: (
    <>
      <Path
        d="M88 51h8a8 8 0 0 1 8 8v32a8 8 0 0 1-8 8h-8M104 75h14"
        fill="none"
      />
      <Rect x={44} y={38} width={46} height={26} rx={9} fill={accent} />
      <Rect x={44} y={86} width={46} height={26} rx={9} />
      <Path d="M56 51h22M56 99h22" />
      <Ball x={138} y={75} radius={21} />
    </>
  ),
  standings: (
    <>
      <Path d="M50 118V92a6 6 0 0 1 6-6h27v32z" />
      <Path d="M117 96h27a6 6 0 0 1 6 6v16h-33z" fill={iris} />
      <Path d="M83 118V76a6 6 0 0 1 6-6h22a6 6 0 0 1 6 6v42z" fill={accent} />
      <Path
        d="M96 88l5-4v20M70 38l-7-5M130 38l7-5M68 54h-8M132 54h8"
        fill="none"
      />
      <Ball x={100} y={48} radius={20} />
    </>
  ),
  trophy: (
    <>
      <Path
        d="M72 42H56c0 20 8 28 20 30M128 42h16c0 20-8 28-20 30"
        fill="none"
      />
      <Path d="M94 88h12v18H94z" />
      <Path d="M72 32h56v30a28 28 0 0 1-56 0z" fill={gold} />
      <Rect x={76} y={104} width={48} height={16} rx={6} fill={accent} />
      <Ball x={100} y={59} radius={14} />
    </>
  ),
  teams: (
    <>
      <Path d="M104 56l54 12-46 28z" fill={iris} />
      <Path d="M102 48l16 76" />
      <Path d="M62 34l66 14-58 36z" fill={accent} />
      <Path d="M61 27l15 97" />
      <Ball x={85} y={55} radius={10} />
    </>
  ),
  inbox: (
    <>
      <Path d="M70 90l6 26a7 7 0 0 0 14-3l-4-20z" fill={iris} />
      <Path d="M78 60l44-24v80L78 92z" />
      <Path d="M78 60v32H62a16 16 0 0 1 0-32z" fill={accent} />
      <Rect x={120} y={30} width={12} height={92} rx={6} fill={accent} />
      <Path d="M144 58l10-7M146 76h13M144 94l10 7" />
    </>
  ),
  clipboard: (
    <>
      <Rect x={62} y={30} width={72} height={92} rx={12} />
      <Rect x={82} y={22} width={32} height={16} rx={7} fill={accent} />
      <Path
        d="M75 57l4 4 7-8M94 57h26M75 77l4 4 7-8M94 77h22M77 98h7M94 98h12"
        fill="none"
      />
      <Ball x={135} y={110} radius={17} />
    </>
  ),
  complete: (
    <>
      <Path d="M64 36h72a4 4 0 0 1 4 4v44l-40 40-40-40V40a4 4 0 0 1 4-4z" />
      <Circle cx={100} cy={72} r={22} fill={accent} />
      <Path d="M90 72l7 8 14-15" fill="none" strokeWidth={3.5} />
    </>
  ),
  offline: (
    <>
      <Path
        d="M70 84a19 19 0 0 1-1-38 28 28 0 0 1 54-4 21 21 0 1 1 5 42z"
        fill={sky}
      />
      <Path d="M70 96l-4 10M134 96l-4 10M76 114l-2 5M124 116l-2 5" />
      <Ball x={100} y={110} radius={16} />
    </>
  ),
  error: (
    <>
      <Path d="M98 32l-26 10 26 12z" fill={gold} />
      <Path d="M98 28v66" />
      <Rect x={48} y={90} width={104} height={26} rx={7} fill={accent} />
      <Path d="M74 90v26M100 90v26M126 90v26" />
      <Path d="M52 80q26-18 62-20" fill="none" strokeDasharray="1 7" />
      <Ball x={136} y={58} radius={16} />
    </>
  ),
};

export type ArtworkName = keyof typeof SHAPES;

interface Props {
  name: ArtworkName;
  scale?: number;
}

export default function Artwork({name, scale}: Props): ReactElement {
  return <ArtworkFrame scale={scale}>{SHAPES[name]}</ArtworkFrame>;
}
