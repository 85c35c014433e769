import type {PropsWithChildren, ReactElement} from 'react';

interface Props {
  title: string;
  message: string;
}

/** A state that replaces the games: a ball field, an explanation and the next action. */
export default function SlipMessage({
  title,
  message,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <section className="flex flex-1 flex-col items-center justify-center gap-3 py-6 text-center">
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
      <h1 className="mt-2 font-bold text-title">{title}</h1>
      <p className="mb-2 max-w-80 text-foreground-subtle">{message}</p>
      {children}
    </section>
  );
}
