import type {ReactElement} from 'react';

const PATHS = {
  plus: 'M5 12h14M12 5v14',
  minus: 'M5 12h14',
  check: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0ZM8 12l3 3 5-6',
  clock: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0ZM12 7v5l3 2',
  chevron: 'm9 5 7 7-7 7',
  lock: 'M8 10V8a4 4 0 0 1 8 0v2M8 10h8a3 3 0 0 1 3 3v4a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-4a3 3 0 0 1 3-3Z',
  noSignal: 'M5 19v-1M10 19v-5M15 19v-9M20 19V5M4 4l5 5M9 4 4 9',
};

export type SlipIconName = keyof typeof PATHS;

interface Props {
  name: SlipIconName;
  size?: number;
}

export default function SlipIcon({name, size = 24}: Props): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      className="shrink-0"
      fill="none"
      stroke="currentColor"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round">
      <path d={PATHS[name]} />
    </svg>
  );
}
