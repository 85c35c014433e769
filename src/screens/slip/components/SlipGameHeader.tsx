import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinClasses} from '../../../utils/joinClasses';
import type {SlipGame} from '../slipGames';
import SlipIcon from './SlipIcon';

const NEUTRAL_CLASS = 'bg-surface-variant text-foreground-subtle';
const CAUTION_CLASS = 'bg-caution-tint text-caution-text';

const STATUS_CLASSES = {
  scheduled: NEUTRAL_CLASS,
  next: NEUTRAL_CLASS,
  live: 'bg-danger text-on-danger',
  unsent: CAUTION_CLASS,
  final_unconfirmed: CAUTION_CLASS,
  final: NEUTRAL_CLASS,
  forfeit: NEUTRAL_CLASS,
  cancelled: 'bg-danger-tint text-danger-text',
  unneeded: NEUTRAL_CLASS,
};

interface Props {
  game: SlipGame;
  isNext?: boolean;
}

function getDisplayStatus({game, isNext}: Props): keyof typeof STATUS_CLASSES {
  if (game.isUnsent) {
    return 'unsent';
  }
  if (!game.isNeeded) {
    return 'unneeded';
  }
  if (game.forfeitedBy) {
    return 'forfeit';
  }
  return isNext && game.status === 'scheduled' ? 'next' : game.status;
}

export default function SlipGameHeader({game, isNext}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const status = getDisplayStatus({game, isNext});
  const stage = [
    game.divisionName,
    game.stageName,
    game.kind === 'bracket' && game.label,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <div className="text-foreground-subtle">
        <span className="font-semibold text-headline text-foreground">
          {game.startText}
        </span>{' '}
        · {stage}
      </div>
      <div
        className={joinClasses(
          'flex items-center gap-1 rounded-full px-2.5 py-[3px] font-semibold text-caption',
          STATUS_CLASSES[status],
        )}>
        {status === 'live' && (
          <span className="h-1.5 w-1.5 rounded-full bg-on-danger" />
        )}
        {status === 'final' && <SlipIcon name="lock" size={14} />}
        {t(`status.${status}`)}
      </div>
    </div>
  );
}
