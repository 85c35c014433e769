import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GameView} from '../../services/generated/api';
import {getDisplayStatus, type DisplayStatus} from '../../utils/gameSelectors';
import Tag, {type TagTone} from '../ui/Tag';

const STATUS_TONES: Record<DisplayStatus, TagTone> = {
  live: 'live',
  unconfirmed: 'caution',
  moved: 'caution',
  postponed: 'caution',
  cancelled: 'danger',
  final: 'neutral',
  forfeit: 'neutral',
  notNeeded: 'neutral',
  ifNecessary: 'neutral',
};

export default function GameStatusTag({
  game,
}: {
  game: GameView;
}): ReactElement | null {
  const {t} = useTranslation();
  const status = getDisplayStatus(game);
  return status ? (
    <Tag label={t(`game.statuses.${status}`)} tone={STATUS_TONES[status]} />
  ) : null;
}
