import type {PropsWithChildren, ReactElement} from 'react';

/** The scrolling column of the slip page, with the app's glow behind its header. */
export default function SlipLayout({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <div className="flex-1 overflow-y-auto bg-[radial-gradient(100%_224px_at_96%_0,var(--tw-gradient-stops))] from-accent/50 via-accent/15 bg-local dark:from-accent/20 dark:via-accent/5">
      <main className="mx-auto flex min-h-full max-w-[600px] flex-col gap-3 px-5 pb-[calc(20px+env(safe-area-inset-bottom))] pt-[calc(20px+env(safe-area-inset-top))] font-medium text-body text-foreground [overflow-wrap:anywhere]">
        {children}
      </main>
    </div>
  );
}
