import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinClasses} from '../../../utils/joinClasses';
import type {SlipGame} from '../slipGames';
import SlipIcon from './SlipIcon';

interface Props {
  game: SlipGame;
  hasDraft?: boolean;
}

/** Says whether the server has what the card shows. */
export default function DeliveryStatus({
  game,
  hasDraft = false,
}: Props): ReactElement | null {
  const {t} = useTranslation('slip');
  const submittedState = game.isUnsent ? 'unsent' : game.status;
  const state = hasDraft ? 'draft' : submittedState;
  if (state === 'scheduled' || state === 'cancelled') {
    return null;
  }
  const isSent = !hasDraft && !game.isUnsent;
  return (
    <div
      role="status"
      className={joinClasses(
        'flex items-center gap-3 rounded-field px-4 py-3',
        isSent
          ? 'bg-accent-tint text-accent-text'
          : 'bg-caution-tint text-caution-text',
      )}>
      <SlipIcon name={isSent ? 'check' : 'clock'} />
      <div>
        <p className="font-semibold text-headline">
          {t(`delivery.${state}.title`)}
        </p>
        <p className="text-caption">{t(`delivery.${state}.message`)}</p>
      </div>
    </div>
  );
}
