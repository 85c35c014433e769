import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import RulesSheetRow from '../../../components/rules/RulesSheetRow';
import Banner from '../../../components/ui/Banner';
import ListCard from '../../../components/ui/ListCard';
import type {EventView, GameView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {getDisplayStatus} from '../../../utils/gameSelectors';
import GameHero from './GameHero';
import GameStageRow from './GameStageRow';
import Scoreboard from './Scoreboard';
import VenueRow from './VenueRow';

const EXPLAINED_STATUSES = [
  'unconfirmed',
  'postponed',
  'cancelled',
  'notNeeded',
  'ifNecessary',
] as const;

interface Props {
  event: EventView;
  game: GameView;
  names: EventNames;
}

export default function GameDetails({event, game, names}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'game'});
  const {code, venue} = event;
  const explainedStatus = EXPLAINED_STATUSES.find(
    status => status === getDisplayStatus(game),
  );

  return (
    <>
      <GameHero game={game} names={names} timeZone={venue.timeZone} />
      <Scoreboard code={code} game={game} names={names} />
      {explainedStatus && (
        <Banner tone="caution" message={t(`notes.${explainedStatus}`)} />
      )}
      <ListCard>
        <GameStageRow event={event} game={game} names={names} />
        <RulesSheetRow code={code} divisionId={game.divisionId} />
        <VenueRow event={event} />
      </ListCard>
    </>
  );
}
