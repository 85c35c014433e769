import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '../../../components/ui/Button';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {EventView, RulesSheet} from '../../../services/generated/api';
import TiebreakerSetSheet from './TiebreakerSetSheet';

const BUTTON_PROPS = {
  variant: 'tonal',
  size: 'small',
  className: 'grow',
} as const;

interface Props {
  event: EventView;
  sheet: RulesSheet;
}

export default function TiebreakerActions({event, sheet}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const navigation = useNavigation();
  const {divisionId, originalTiebreakers} = sheet;
  const [isChoosingSet, setIsChoosingSet] = useState(false);
  const setTiebreakers = useQueuedWrite('setTiebreakers', event.id);
  const selectTiebreakerSet = useQueuedWrite('selectTiebreakerSet', event.id);

  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        {...BUTTON_PROPS}
        label={t('detail.editTiebreakers')}
        onPress={() =>
          navigation.navigate('TiebreakerEdit', {
            eventId: event.id,
            divisionId: divisionId ?? undefined,
          })
        }
      />
      <Button
        {...BUTTON_PROPS}
        label={t('detail.chooseSet')}
        isLoading={selectTiebreakerSet.isPending}
        onPress={() => setIsChoosingSet(true)}
      />
      {originalTiebreakers && (
        <Button
          {...BUTTON_PROPS}
          label={t('detail.resetTiebreakers')}
          onPress={() => setTiebreakers.mutate({divisionId, procedure: null})}
        />
      )}
      {isChoosingSet && (
        <TiebreakerSetSheet
          event={event}
          sheet={sheet}
          onSelect={set => {
            setIsChoosingSet(false);
            selectTiebreakerSet.mutate({
              divisionId,
              tiebreakerSetId: set.id,
              name: set.body,
            });
          }}
          onClose={() => setIsChoosingSet(false)}
        />
      )}
    </View>
  );
}
