import {useNavigation} from '@react-navigation/native';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useGetBrackets} from '../../../hooks/brackets/useGetBrackets';
import {useOpenDivisionTab} from '../../../hooks/events/useOpenDivisionTab';
import type {EventView, Team} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {formatTimeAndField} from '../../../utils/gameFormat';
import {listBracketPath} from '../bracketPath';

interface Props {
  event: EventView;
  team: Team;
  names: EventNames;
}

export default function BracketPathSection({
  event,
  team,
  names,
}: Props): ReactElement | null {
  const {t} = useTranslation('event', {keyPrefix: 'bracketPath'});
  const navigation = useNavigation();
  const openDivisionTab = useOpenDivisionTab(event);
  const division = useGetBrackets(event.id).data?.divisions.find(
    ({divisionId}) => divisionId === team.divisionId,
  );
  const games = division?.tiers.flatMap(tier => tier.games) ?? [];
  if (games.length === 0 || team.isWithdrawn) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      <ListCard>
        {listBracketPath(games, team).map((step, index) => (
          <ListRow
            key={index}
            title={
              step.condition === 'poolRank'
                ? t('poolRank', {rank: formatOrdinal(step.rank)})
                : t(step.condition)
            }
            value={`${names.getTierName(step.game.tierId)} ${step.game.label}`}
            subtitle={formatTimeAndField(
              step.game,
              names,
              event.venue.timeZone,
            )}
            onPress={() =>
              navigation.navigate('Game', {
                code: event.code,
                gameId: step.game.id,
              })
            }
          />
        ))}
        <ListRow
          icon={Cup}
          title={t('view')}
          onPress={() => openDivisionTab('Brackets', team.divisionId)}
        />
      </ListCard>
    </>
  );
}
