import Add from 'iconsax-react-native/dist/esm/Add';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionChips from '../../components/divisions/DivisionChips';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import IconButton from '../../components/ui/IconButton';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/joinDetails';
import DivisionContent from './components/DivisionContent';
import {useOpenSheet} from './hooks/useOpenSheet';
import SetupSheet from './sheets/SetupSheet';

export default function DivisionsScreen({
  route,
  navigation,
}: ScreenProps<'Divisions'>): ReactElement {
  const {eventId, divisionId} = route.params;
  const {t} = useTranslation('teams');
  const eventQuery = useGetEvent(eventId);
  const [sheet, setSheet] = useOpenSheet(eventId);

  const {divisions = [], teams = [], state} = eventQuery.data ?? {};
  const division = divisions.find(({id}) => id === divisionId) ?? divisions[0];
  const teamCount = teams.filter(team => !team.isWithdrawn).length;
  const selectDivision = (id: string): void =>
    navigation.setParams({divisionId: id});

  return (
    <Screen
      title={t('title')}
      subtitle={
        division
          ? joinDetails(
              t('divisionCount', {count: divisions.length}),
              t('teamCount', {count: teamCount}),
            )
          : eventQuery.data?.name
      }
      headerRight={
        state &&
        state !== 'complete' && (
          <IconButton
            icon={Add}
            label={t('add.title')}
            onPress={() => setSheet({kind: 'add', division})}
          />
        )
      }>
      <QueryState query={eventQuery} skeleton={<HeroSkeleton />}>
        {event => (
          <>
            {division ? (
              <>
                <DivisionChips
                  divisions={divisions}
                  selectedId={division.id}
                  onSelect={selectDivision}
                />
                <DivisionContent
                  key={division.id}
                  event={event}
                  division={division}
                  onOpenSheet={setSheet}
                  onRefresh={eventQuery.refetch}
                />
              </>
            ) : (
              <ScreenScrollView onRefresh={eventQuery.refetch}>
                <EmptyState
                  artwork="teams"
                  title={t('empty.title')}
                  message={t('empty.message')}
                  action={{
                    label: t('add.import'),
                    onPress: () =>
                      navigation.navigate('ImportTeams', {eventId}),
                  }}
                  secondaryAction={{
                    label: t('add.division'),
                    onPress: () => setSheet({kind: 'division'}),
                  }}
                />
              </ScreenScrollView>
            )}
            <SetupSheet
              event={event}
              sheet={sheet}
              onChange={setSheet}
              onDivisionCreated={selectDivision}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
