import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {
  EventState,
  OwnedEventSummary,
} from '../../../services/generated/api';
import {groupBy} from '../../../utils/groupBy';
import OwnedEventCard from './OwnedEventCard';

const SECTION_STATES: EventState[] = [
  'in_progress',
  'published',
  'draft',
  'complete',
];

/** Lists `events` by state. Within a state, the event nearest to today comes first. */
export default function OwnedEventList({
  events,
}: {
  events: OwnedEventSummary[];
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const eventsByState = groupBy(
    [...events].sort((first, second) =>
      first.startDate.localeCompare(second.startDate),
    ),
    event => event.state,
  );
  eventsByState.get('complete')?.reverse();

  return (
    <>
      {SECTION_STATES.filter(state => eventsByState.has(state)).map(state => (
        <Fragment key={state}>
          <SectionHeader title={t(`myEvents.sections.${state}`)} />
          {eventsByState.get(state)?.map(event => (
            <OwnedEventCard key={event.id} event={event} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
