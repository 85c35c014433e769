import type {ReactElement} from 'react';

import ListRow from '../../../components/ui/ListRow';
import type {GameView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {
  formatMatchup,
  formatStage,
  formatTimeAndField,
} from '../../../utils/gameFormat';
import {joinDetails} from '../../../utils/joinDetails';
import PagedListCard from './PagedListCard';

interface Props {
  games: GameView[];
  names: EventNames;
  timeZone: string;
}

export default function PlannedGameList({
  games,
  names,
  timeZone,
}: Props): ReactElement {
  return (
    <PagedListCard
      items={games}
      renderRow={game => (
        <ListRow
          key={game.id}
          title={formatTimeAndField(game, names, timeZone)}
          subtitle={joinDetails(
            formatMatchup(game, names),
            formatStage(game, names),
          )}
        />
      )}
    />
  );
}
