import type {ReactElement} from 'react';
import SlipIcon, {type SlipIconName} from './SlipIcon';

interface Props {
  icon: SlipIconName;
}

/** A ball field with `icon` in a badge. */
export default function SlipArtwork({icon}: Props): ReactElement {
  return (
    <div className="relative">
      <svg
        aria-hidden
        viewBox="0 0 160 160"
        className="h-40 w-40 stroke-accent-text"
        strokeWidth={2}
        strokeLinejoin="round">
        <circle
          cx={80}
          cy={80}
          r={80}
          className="fill-accent-tint stroke-none"
        />
        <path d="M80 128 22 70a76 76 0 0 1 116 0Z" className="fill-accent/40" />
        <path d="M80 128 46 94a39 39 0 0 1 68 0Z" className="fill-surface" />
        <path d="m80 128-22-22 22-22 22 22Z" className="fill-accent/40" />
        <circle cx={80} cy={106} r={3.5} className="fill-surface" />
      </svg>
      <div className="absolute bottom-0 right-0 flex h-14 w-14 items-center justify-center rounded-full border-4 border-background bg-foreground text-background">
        <SlipIcon name={icon} />
      </div>
    </div>
  );
}
