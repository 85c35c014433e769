import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Banner from '../../../components/ui/Banner';
import Text from '../../../components/ui/Text';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {
  EventView,
  SchedulingConstraints,
} from '../../../services/generated/api';
import {findChanges} from '../../../utils/findChanges';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import ConsecutiveGamesSection from './ConsecutiveGamesSection';
import DivisionFieldsSection from './DivisionFieldsSection';
import FieldClosuresSection from './FieldClosuresSection';
import StageDatesSection from './StageDatesSection';
import TeamLinksSection from './TeamLinksSection';
import TeamUnavailabilitiesSection from './TeamUnavailabilitiesSection';

interface Props {
  event: EventView;
  constraints: SchedulingConstraints;
}

/** The sections that apply to `event`. Each change is saved as it is made. */
export default function ConstraintSections({
  event,
  constraints,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const inlineWrite = useQueuedWrite('updateConstraints', event.id);
  const sheetWrite = useQueuedWrite('updateConstraints', event.id, {
    onError: () => {},
  });
  const sectionProps: ConstraintSectionProps = {
    event,
    constraints,
    onChange: changes => inlineWrite.mutate(findChanges(constraints, changes)),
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
      {event.divisions.length > 0 && <DivisionFieldsSection event={event} />}
      {event.startDate !== event.endDate && (
        <StageDatesSection {...sectionProps} />
      )}
      <ConsecutiveGamesSection {...sectionProps} />
      <FieldClosuresSection {...sectionProps} />
      {event.teams.length > 1 && <TeamLinksSection {...sectionProps} />}
      {event.teams.length > 0 && (
        <TeamUnavailabilitiesSection {...sectionProps} />
      )}
    </ScreenScrollView>
  );
}
