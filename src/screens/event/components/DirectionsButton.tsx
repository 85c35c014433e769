import Routing from 'iconsax-react-native/dist/esm/Routing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/ui/Button';
import type {EventView} from '../../../services/generated/api';
import {openUrl} from '../../../utils/openUrl';
import {createDirectionsUrl} from '../../../utils/venueFormat';

export default function DirectionsButton({
  venue,
}: Pick<EventView, 'venue'>): ReactElement {
  const {t} = useTranslation('event');
  return (
    <Button
      label={t('venue.directions')}
      icon={Routing}
      className="grow"
      onPress={() => openUrl(createDirectionsUrl(venue))}
    />
  );
}
