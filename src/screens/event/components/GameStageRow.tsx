import Cup from 'iconsax-react-native/dist/esm/Cup';
import Ranking from 'iconsax-react-native/dist/esm/Ranking';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../../components/ui/ListRow';
import {useOpenDivisionTab} from '../../../hooks/events/useOpenDivisionTab';
import type {EventView, GameView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  event: EventView;
  game: GameView;
  names: EventNames;
}

/** Opens the bracket or the standings that `game` counts towards. */
export default function GameStageRow({
  event,
  game,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'game'});
  const openDivisionTab = useOpenDivisionTab(event);
  const divisionName = names.getDivisionName(game.divisionId);

  return game.tierId ? (
    <ListRow
      icon={Cup}
      title={t('bracket')}
      subtitle={joinDetails(divisionName, names.getTierName(game.tierId))}
      onPress={() => openDivisionTab('Brackets', game.divisionId)}
    />
  ) : (
    <ListRow
      icon={Ranking}
      title={t('standings')}
      subtitle={joinDetails(divisionName, names.getPoolName(game.poolId))}
      onPress={() => openDivisionTab('Standings', game.divisionId)}
    />
  );
}
