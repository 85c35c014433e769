import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import MessageHeader from '../../../components/inbox/MessageHeader';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';

interface Props {
  text: string;
  time: string;
  isNew: boolean;
}

export default function AnnouncementCard({
  text,
  time,
  isNew,
}: Props): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <Card className="gap-3">
      <MessageHeader
        icon={VolumeHigh}
        tone="accent"
        title={t('announcementTitle')}
        subtitle={t('announcementSubtitle')}
        time={time}
        isNew={isNew}
      />
      <Text selectable>{text}</Text>
    </Card>
  );
}
