import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionChips from '../../components/divisions/DivisionChips';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import Button from '../../components/ui/Button';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import type {BracketsView, EventView} from '../../services/generated/api';
import {
  findTierBracket,
  listSeedingIssues,
} from '../../utils/brackets/bracketSelectors';
import BracketSkeleton from './components/BracketSkeleton';
import DirectorTierSection from './components/DirectorTierSection';
import SeedingIssues from './components/SeedingIssues';

interface TierListProps extends ScreenProps<'Tiers'> {
  event: EventView;
  brackets: BracketsView;
  onRefresh: () => Promise<void>;
}

function TierList({
  event,
  brackets,
  onRefresh,
  route,
  navigation,
}: TierListProps): ReactElement {
  const {t} = useTranslation('brackets');
  const eventId = event.id;
  const names = useEventNames(eventId);
  const division =
    event.divisions.find(({id}) => id === route.params.divisionId) ??
    event.divisions[0];

  if (!division) {
    return (
      <ScreenScrollView>
        <EmptyState
          artwork="teams"
          title={t('tiers.noDivisionsTitle')}
          message={t('tiers.noDivisionsMessage')}
          action={{
            label: t('tiers.noDivisionsAction'),
            onPress: () => navigation.navigate('Divisions', {eventId}),
          }}
        />
      </ScreenScrollView>
    );
  }

  const tiers = event.tiers.filter(tier => tier.divisionId === division.id);
  return (
    <>
      <DivisionChips
        divisions={event.divisions}
        selectedId={division.id}
        onSelect={divisionId => navigation.setParams({divisionId})}
      />
      <ScreenScrollView key={division.id} onRefresh={onRefresh}>
        <SeedingIssues
          issues={listSeedingIssues(brackets, division.id)}
          names={names}
        />
        {tiers.map((tier, order) => (
          <DirectorTierSection
            key={tier.id}
            event={event}
            tier={{...tier, order}}
            bracket={findTierBracket(brackets, tier.id)}
            names={names}
          />
        ))}
        {tiers.length === 0 && (
          <EmptyState
            artwork="bracket"
            title={t('tiers.emptyTitle', {division: division.name})}
            message={t('tiers.emptyMessage')}
          />
        )}
      </ScreenScrollView>
      {event.state !== 'complete' && (
        <ActionBar>
          <Button
            label={t('tiers.add')}
            onPress={() =>
              navigation.navigate('TierEdit', {
                eventId,
                divisionId: division.id,
              })
            }
            className="grow"
          />
        </ActionBar>
      )}
    </>
  );
}

export default function TiersScreen(props: ScreenProps<'Tiers'>): ReactElement {
  const {t} = useTranslation('brackets');
  const eventQuery = useGetEvent(props.route.params.eventId);
  const bracketsQuery = useGetBrackets(props.route.params.eventId);
  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={<BracketSkeleton />}>
        {event => (
          <QueryState query={bracketsQuery} skeleton={<BracketSkeleton />}>
            {brackets => (
              <TierList
                event={event}
                brackets={brackets}
                onRefresh={bracketsQuery.refetch}
                {...props}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
