import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ScreenList from '../../../components/layout/ScreenList';
import Banner from '../../../components/ui/Banner';
import type {QueuedWriteRow} from '../../../database/rows';
import {useIsOnline} from '../../../hooks/runtime/useIsOnline';
import RefusedWriteCard from './RefusedWriteCard';
import WaitingWriteCard from './WaitingWriteCard';

interface Props {
  writes: QueuedWriteRow[];
  onDiscard: (writeId: string) => void;
}

export default function PendingWriteList({
  writes,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation('writes');
  const connectionStatus = useIsOnline() ? 'sending' : 'offline';
  const waitingWrites = writes.filter(write => !write.refusal);
  const isPaused = waitingWrites.length < writes.length;
  const status = isPaused ? 'paused' : connectionStatus;

  const header = (
    <View className="gap-3 pb-3">
      {writes.map(
        write =>
          write.refusal && (
            <RefusedWriteCard
              key={write.id}
              write={write}
              refusal={write.refusal}
              onDiscard={onDiscard}
            />
          ),
      )}
      {waitingWrites.length > 0 && (
        <Banner
          tone="caution"
          icon={status === 'offline' ? CloudCross : Clock}
          title={t('waitingCount', {count: waitingWrites.length})}
          message={t(`status.${status}`)}
        />
      )}
    </View>
  );

  return (
    <ScreenList
      data={waitingWrites}
      keyExtractor={write => write.id}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <WaitingWriteCard write={item} onDiscard={onDiscard} />
      )}
    />
  );
}
