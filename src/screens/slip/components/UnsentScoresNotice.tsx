import type {ReactElement} from 'react';
import type {SlipSubmission} from '../../../store/slipStore';
import {formatSubmission} from '../slipGames';

interface Props {
  message: string;
  submissions: SlipSubmission[];
}

/** Lists scores that have no game card on the page. */
export default function UnsentScoresNotice({
  message,
  submissions,
}: Props): ReactElement | null {
  const scoreSubmissions = submissions.filter(({score}) => score !== null);
  if (scoreSubmissions.length === 0) {
    return null;
  }
  return (
    <div
      role="alert"
      className="flex w-full flex-col gap-1 rounded-card bg-caution-tint p-4 text-left">
      <p className="text-caution-text">{message}</p>
      {scoreSubmissions.map(submission => (
        <p key={submission.sequence} className="font-semibold text-headline">
          {formatSubmission(submission)}
        </p>
      ))}
    </div>
  );
}
