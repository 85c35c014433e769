import Location from 'iconsax-react-native/dist/esm/Location';
import type {ReactElement} from 'react';
import ListRow from '../../../components/ui/ListRow';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import type {EventView} from '../../../services/generated/api';
import {formatAddress} from '../../../utils/venueFormat';

export default function VenueRow({event}: {event: EventView}): ReactElement {
  const openEventTab = useOpenEventTab(event.code);
  return (
    <ListRow
      icon={Location}
      tone="caution"
      title={event.venue.name}
      subtitle={formatAddress(event.venue)}
      onPress={() => openEventTab('Venue')}
    />
  );
}
