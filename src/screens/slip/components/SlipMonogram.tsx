import type {ReactElement} from 'react';
import {getInitials, getMonogramClass} from '../../../theme/monogram';
import {joinClasses} from '../../../utils/joinClasses';

interface Props {
  /** Null for an unfilled bracket slot. */
  teamName: string | null;
}

export default function SlipMonogram({teamName}: Props): ReactElement {
  return (
    <div
      aria-hidden
      className={joinClasses(
        'flex h-8 w-8 shrink-0 items-center justify-center whitespace-nowrap rounded-[11px] font-bold text-[11px] text-on-accent',
        teamName
          ? getMonogramClass(teamName)
          : 'border border-dashed border-outline-strong',
      )}>
      {teamName && getInitials(teamName)}
    </div>
  );
}
