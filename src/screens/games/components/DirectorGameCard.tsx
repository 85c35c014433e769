import Clock from 'iconsax-react-native/dist/esm/Clock';
import Record from 'iconsax-react-native/dist/esm/Record';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import GameCard from '../../../components/games/GameCard';
import Icon from '../../../components/ui/Icon';
import Tag from '../../../components/ui/Tag';
import type {EventState, GameView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {hasFinalScore} from '../../../utils/gameResult';
import GameActions from './GameActions';

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
  eventState: EventState;
  isUnsent: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (gameId: string) => void;
}

function DirectorGameCard({
  eventState,
  isUnsent,
  isSelected,
  onToggle,
  ...cardProps
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const {game, names} = cardProps;

  if (isSelected !== undefined && hasFinalScore(game)) {
    return <GameCard {...cardProps} />;
  }
  if (isSelected !== undefined) {
    return (
      <GameCard
        {...cardProps}
        isSelected={isSelected}
        tag={
          isSelected ? (
            <Icon icon={TickCircle} size={26} color="accent-text" isFilled />
          ) : (
            <Icon icon={Record} size={26} color="outline-strong" />
          )
        }
        onPress={() => onToggle(game.id)}
      />
    );
  }
  return (
    <GameCard
      {...cardProps}
      tag={
        isUnsent ? (
          <Tag label={t('games.unsent')} tone="caution" icon={Clock} />
        ) : undefined
      }
      footer={
        eventState !== 'complete' && (
          <GameActions
            game={game}
            names={names}
            isPublished={eventState !== 'draft'}
          />
        )
      }
    />
  );
}

export default memo(DirectorGameCard);
