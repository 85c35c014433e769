import type {PropsWithChildren, ReactElement} from 'react';
import SlipArtwork from './SlipArtwork';
import type {SlipIconName} from './SlipIcon';

interface Props {
  icon: SlipIconName;
  title: string;
  message: string;
}

/** A state that replaces the games: artwork, an explanation and the next action. */
export default function SlipMessage({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <section className="flex flex-1 flex-col items-center justify-center gap-3 py-6 text-center">
      <SlipArtwork icon={icon} />
      <h1 className="mt-2 font-bold text-title">{title}</h1>
      <p className="mb-2 max-w-80 text-pretty text-foreground-subtle">
        {message}
      </p>
      {children}
    </section>
  );
}
