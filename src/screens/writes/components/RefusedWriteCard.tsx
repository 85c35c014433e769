import {StackActions, useNavigation} from '@react-navigation/native';
import Danger from 'iconsax-react-native/dist/esm/Danger';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {QueuedWriteRow} from '../../../database/rows';
import {useEventLookup} from '../../../hooks/events/useEventLookup';
import {useAppRuntime} from '../../../hooks/runtime/useAppRuntime';
import {describeProblem} from '../../../refusals/describeError';
import type {ApiProblem} from '../../../services/ApiError';
import {getWriteDefinition} from '../../../writes/writeDefinitions';
import WriteSummary from './WriteSummary';

interface Props {
  write: QueuedWriteRow;
  refusal: ApiProblem;
  onDiscard: (writeId: string) => void;
}

export default function RefusedWriteCard({
  write,
  refusal,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation(['writes', 'common']);
  const navigation = useNavigation();
  const {writeQueue} = useAppRuntime();
  const lookup = useEventLookup(write.eventId);

  function editWrite(): void {
    const {getEditRoute} = getWriteDefinition(write.type);
    const {name, params} = getEditRoute(write.input, write.eventId);
    writeQueue.setEditedWrite(write.id);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <Card className="gap-3">
      <Tag
        label={t('refused')}
        tone="danger"
        icon={Danger}
        className="self-start"
      />
      <WriteSummary write={write} />
      <Card variant="inset">
        <Text role="alert">{describeProblem(refusal, lookup)}</Text>
      </Card>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label={t('discard')}
          variant="secondary"
          onPress={() => onDiscard(write.id)}
        />
        <Button
          label={t('common:actions.edit')}
          onPress={editWrite}
          className="grow"
        />
      </View>
    </Card>
  );
}
