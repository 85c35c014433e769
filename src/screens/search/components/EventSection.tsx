import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import EventCard from '../../../components/events/EventCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {EventSummary} from '../../../services/generated/api';

interface Props {
  title: string;
  events: (Omit<EventSummary, 'venueName'> & {matchingTeamNames?: string[]})[];
}

export default function EventSection({
  title,
  events,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {events.map(event => (
        <EventCard
          key={event.id}
          event={event}
          note={event.matchingTeamNames?.join(', ')}
          onPress={() => navigation.navigate('EventHome', {code: event.code})}
        />
      ))}
    </>
  );
}
