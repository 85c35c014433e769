import {useNavigation} from '@react-navigation/native';
import CalendarEdit from 'iconsax-react-native/dist/esm/CalendarEdit';
import Copy from 'iconsax-react-native/dist/esm/Copy';
import Printer from 'iconsax-react-native/dist/esm/Printer';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import type {EventView} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';

const PRINT_TILE = {key: 'print', icon: Printer, routeName: 'Print'} as const;

const OPEN_EVENT_TILES = [
  {key: 'games', icon: CalendarEdit, routeName: 'Games'},
  {key: 'announce', icon: VolumeHigh, routeName: 'Announcements'},
  {key: 'slips', icon: ScanBarcode, routeName: 'FieldSlips'},
  PRINT_TILE,
] as const;

const COMPLETE_EVENT_TILES = [
  {key: 'duplicate', icon: Copy, routeName: 'DuplicateEvent'},
  PRINT_TILE,
] as const;

export default function DashboardTiles({
  event,
}: {
  event: EventView;
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const tiles =
    event.state === 'complete' ? COMPLETE_EVENT_TILES : OPEN_EVENT_TILES;
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({key, icon, routeName}) => (
        <Card
          key={key}
          className={isLargeText ? 'w-full' : 'w-2/5 grow'}
          onPress={() => navigation.navigate(routeName, {eventId: event.id})}>
          <Icon icon={icon} size={24} isFilled />
          <Text variant="headline" className="mt-2">
            {t(`tiles.${key}`)}
          </Text>
          <Text variant="caption" color="foreground-subtle">
            {t(`tileDescriptions.${key}`, {count: event.venue.fields.length})}
          </Text>
        </Card>
      ))}
    </View>
  );
}
