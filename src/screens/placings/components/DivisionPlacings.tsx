import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import DivisionChips from '../../../components/divisions/DivisionChips';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ChampionsCard from '../../../components/placings/ChampionsCard';
import EmptyState from '../../../components/states/EmptyState';
import HeroSkeleton from '../../../components/states/HeroSkeleton';
import QueryState from '../../../components/states/QueryState';
import ListCard from '../../../components/ui/ListCard';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useSelectedDivision} from '../../../hooks/events/useSelectedDivision';
import {useGetPlacings} from '../../../hooks/placings/useGetPlacings';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import {useOpenTeam} from '../../../navigation/useOpenTeam';
import type {EventView} from '../../../services/generated/api';
import {formatGroupName} from '../../../utils/brackets/formatTier';
import {groupBy} from '../../../utils/groupBy';
import PlacingRow from './PlacingRow';

interface Props {
  event: EventView;
  /** Defaults to the division that the event's tabs show. */
  divisionId: string | undefined;
  onDivisionChange: (divisionId: string) => void;
}

export default function DivisionPlacings({
  event,
  divisionId,
  onDivisionChange,
}: Props): ReactElement {
  const {t} = useTranslation('placings');
  const openEventTab = useOpenEventTab(event.code);
  const openTeam = useOpenTeam(event.code);
  const names = useEventNames(event.id);
  const placingsQuery = useGetPlacings(event.id);
  const {division: tabDivision} = useSelectedDivision(event);
  const selectedId =
    (event.divisions.find(({id}) => id === divisionId) ?? tabDivision)?.id ??
    '';
  const groups = groupBy(
    placingsQuery.data?.placings.filter(
      placing => placing.divisionId === selectedId,
    ) ?? [],
    placing => formatGroupName(placing, names),
  );

  return (
    <>
      <DivisionChips
        divisions={event.divisions}
        selectedId={selectedId}
        onSelect={onDivisionChange}
      />
      <QueryState query={placingsQuery} skeleton={<HeroSkeleton />}>
        {() => (
          <ScreenScrollView key={selectedId} onRefresh={placingsQuery.refetch}>
            {[...groups].map(([groupName, placings]) => (
              <Fragment key={groupName}>
                <ChampionsCard
                  event={event}
                  divisionId={selectedId}
                  groupName={groupName}
                  teamIds={placings
                    .filter(({place}) => place === 1)
                    .map(({teamId}) => teamId)}
                />
                <ListCard>
                  {placings.map(({place, teamId}) => (
                    <PlacingRow
                      key={teamId}
                      rank={place}
                      teamName={names.getTeamName(teamId)}
                      onPress={() => openTeam(teamId)}
                    />
                  ))}
                </ListCard>
              </Fragment>
            ))}
            {groups.size === 0 && (
              <EmptyState
                artwork="trophy"
                title={t('final.emptyDivisionTitle')}
                message={t('final.emptyDivisionMessage')}
                action={{
                  label: t('final.emptyDivisionAction'),
                  onPress: () => openEventTab('Schedule'),
                }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </>
  );
}
