import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinClasses} from '../../../utils/joinClasses';
import type {SlipGame} from '../slipGames';
import SlipIcon from './SlipIcon';

interface Props {
  game: SlipGame;
}

/** Says whether the server has what the card shows. */
export default function DeliveryStatus({game}: Props): ReactElement | null {
  const {t} = useTranslation('slip');
  if (game.status === 'scheduled' || game.status === 'cancelled') {
    return null;
  }
  const state = game.isUnsent ? 'unsent' : game.status;
  return (
    <div
      role="status"
      className={joinClasses(
        'flex items-center gap-3 rounded-field px-4 py-3',
        game.isUnsent
          ? 'bg-caution-tint text-caution-text'
          : 'bg-accent-tint text-accent-text',
      )}>
      <SlipIcon name={game.isUnsent ? 'clock' : 'check'} />
      <div>
        <p className="font-semibold text-headline">
          {t(`delivery.${state}.title`)}
        </p>
        <p className="text-caption">{t(`delivery.${state}.message`)}</p>
      </div>
    </div>
  );
}
