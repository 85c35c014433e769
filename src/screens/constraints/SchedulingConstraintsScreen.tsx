import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import QueryState from '../../components/states/QueryState';
import Banner from '../../components/ui/Banner';
import Text from '../../components/ui/Text';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetConstraints} from '../../hooks/scheduling/useGetConstraints';
import {useQueuedWrite} from '../../hooks/writes/useQueuedWrite';
import type {ScreenProps} from '../../navigation/types';
import type {
  EventView,
  SchedulingConstraints,
} from '../../services/generated/api';
import {findChanges} from '../../utils/findChanges';
import ConsecutiveGamesSection from './components/ConsecutiveGamesSection';
import DivisionFieldsSection from './components/DivisionFieldsSection';
import FieldClosuresSection from './components/FieldClosuresSection';
import StageDatesSection from './components/StageDatesSection';
import TeamLinksSection from './components/TeamLinksSection';
import TeamUnavailabilitiesSection from './components/TeamUnavailabilitiesSection';
import type {ConstraintSectionProps} from './ConstraintSectionProps';

export default function SchedulingConstraintsScreen({
  route,
}: ScreenProps<'SchedulingConstraints'>): ReactElement {
  const {t} = useTranslation('scheduling');
  const {eventId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const constraintsQuery = useGetConstraints(eventId);
  const inlineWrite = useQueuedWrite('updateConstraints', eventId);
  const sheetWrite = useQueuedWrite('updateConstraints', eventId, {
    onError: () => {},
  });

  function renderSections(
    event: EventView,
    constraints: SchedulingConstraints,
  ): ReactElement {
    const sectionProps: ConstraintSectionProps = {
      event,
      constraints,
      onChange: changes =>
        inlineWrite.mutate(findChanges(constraints, changes)),
      onSave: changes =>
        sheetWrite.mutateAsync(findChanges(constraints, changes)),
    };
    return (
      <ScreenScrollView>
        {event.gameCount > 0 ? (
          <Banner message={t('constraints.keptGames')} />
        ) : (
          <Text color="foreground-subtle">{t('constraints.intro')}</Text>
        )}
        <ConsecutiveGamesSection {...sectionProps} />
        {event.startDate !== event.endDate && (
          <StageDatesSection {...sectionProps} />
        )}
        {event.divisions.length > 0 && <DivisionFieldsSection event={event} />}
        <FieldClosuresSection {...sectionProps} />
        {event.teams.length > 1 && <TeamLinksSection {...sectionProps} />}
        {event.teams.length > 0 && (
          <TeamUnavailabilitiesSection {...sectionProps} />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen title={t('constraints.title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => (
          <QueryState query={constraintsQuery}>
            {view => renderSections(event, view.constraints)}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
