import Setting4 from 'iconsax-react-native/dist/esm/Setting4';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import IconButton from '../../components/ui/IconButton';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useRunDryRun} from '../../hooks/scheduling/useRunDryRun';
import type {ScreenProps} from '../../navigation/types';
import type {EventView} from '../../services/generated/api';
import DryRunError from './components/DryRunError';
import DryRunProgress from './components/DryRunProgress';
import DryRunReport from './components/DryRunReport';

export default function DryRunScreen({
  route,
  navigation,
}: ScreenProps<'DryRun'>): ReactElement {
  const {t} = useTranslation('scheduling');
  const {eventId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const dryRunQuery = useRunDryRun(eventId);

  function runAgain(): void {
    dryRunQuery.refetch();
  }

  function renderBody(event: EventView): ReactElement {
    if (dryRunQuery.isPending || dryRunQuery.isFetching) {
      return <DryRunProgress onCancel={navigation.goBack} />;
    }
    if (dryRunQuery.isError) {
      return (
        <DryRunError
          event={event}
          error={dryRunQuery.error}
          onRetry={runAgain}
        />
      );
    }
    if (dryRunQuery.data.games.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            artwork="schedule"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Divisions', {eventId}),
            }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <DryRunReport
        event={event}
        dryRun={dryRunQuery.data}
        onOutdated={runAgain}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      headerRight={
        <IconButton
          icon={Setting4}
          label={t('constraints.title')}
          onPress={() =>
            navigation.navigate('SchedulingConstraints', {eventId})
          }
        />
      }>
      <QueryState query={eventQuery}>{renderBody}</QueryState>
    </Screen>
  );
}
