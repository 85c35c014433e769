import Car from 'iconsax-react-native/dist/esm/Car';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import RulesSheetRow from '../../components/rules/RulesSheetRow';
import Card from '../../components/ui/Card';
import ListCard from '../../components/ui/ListCard';
import ListRow from '../../components/ui/ListRow';
import Text from '../../components/ui/Text';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useGetSchedule} from '../../hooks/events/useGetSchedule';
import {formatAddress} from '../../utils/venueFormat';
import BallparkArtwork from './components/BallparkArtwork';
import DirectionsButton from './components/DirectionsButton';
import FieldList from './components/FieldList';

export default function VenueScreen(): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'venue'});
  const event = useCurrentEvent();
  const scheduleQuery = useGetSchedule(event.id);
  const {venue, gateFee} = event;

  return (
    <ScreenScrollView onRefresh={scheduleQuery.refetch}>
      <Card hasPadding={false} className="overflow-hidden">
        <BallparkArtwork />
        <View className="p-4">
          <Text role="heading" aria-level={2} variant="title">
            {venue.name}
          </Text>
          <Text selectable color="foreground-subtle" className="mb-3">
            {formatAddress(venue)}
          </Text>
          <DirectionsButton venue={venue} />
        </View>
      </Card>
      <ListCard>
        {venue.parkingNotes !== '' && (
          <ListRow
            icon={Car}
            title={t('parking')}
            subtitle={venue.parkingNotes}
          />
        )}
        {gateFee !== null && (
          <ListRow
            icon={Ticket}
            tone="caution"
            title={t('gateFee')}
            subtitle={
              Number(gateFee) === 0
                ? t('noGateFee')
                : t('gateFeeAmount', {amount: Number(gateFee)})
            }
          />
        )}
        <RulesSheetRow code={event.code} />
      </ListCard>
      {venue.fields.length > 0 && (
        <FieldList event={event} games={scheduleQuery.data?.games} />
      )}
    </ScreenScrollView>
  );
}
