import Trash from 'iconsax-react-native/dist/esm/Trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import type {QueuedWriteRow} from '../../../database/rows';
import WriteSummary from './WriteSummary';

interface Props {
  write: QueuedWriteRow;
  onDiscard: (writeId: string) => void;
}

export default function WaitingWriteCard({
  write,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation('writes');

  return (
    <Card className="flex-row items-center gap-3">
      <WriteSummary write={write} />
      <IconButton
        icon={Trash}
        label={t('discardNamed', {description: write.description})}
        onPress={() => onDiscard(write.id)}
      />
    </Card>
  );
}
