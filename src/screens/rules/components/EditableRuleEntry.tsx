import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import CaptionLink from '../../../components/rules/CaptionLink';
import RuleEntryValues from '../../../components/rules/RuleEntryValues';
import IconButton from '../../../components/ui/IconButton';
import {showToast} from '../../../components/ui/showToast';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {
  PresetValue,
  RuleEntry,
  RuleValue,
} from '../../../services/generated/api';
import {formatRuleValue} from '../../../utils/rules/formatRuleValue';
import RuleValueSheet from './RuleValueSheet';

interface Props {
  eventId: string;
  divisionId: string | null;
  entry: RuleEntry;
  isReadOnly: boolean;
}

export default function EditableRuleEntry({
  eventId,
  divisionId,
  entry,
  isReadOnly,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const {
    key,
    values: [current],
    originalValues,
  } = entry;
  const name = t(`keys.${key}`);
  const names = useEventNames(eventId);
  const refusedInput = useRefusedInput('setRuleValue');
  const isRefused =
    refusedInput?.value.key === key && refusedInput.divisionId === divisionId;
  const [isEditing, setIsEditing] = useState(isRefused);
  const [errorMessage, setErrorMessage] = useState<string>();
  const setRuleValue = useQueuedWrite('setRuleValue', eventId, {
    // An open sheet would cover the toast.
    onError: (_error, message) =>
      isEditing ? setErrorMessage(message) : showToast(message, 'error'),
  });
  const resetRuleValue = useQueuedWrite('resetRuleValue', eventId);

  function closeSheet(): void {
    setIsEditing(false);
    setErrorMessage(undefined);
  }

  function saveValue(value: RuleValue): void {
    const customValue =
      originalValues && current ? {value: current.value} : null;
    setRuleValue.mutate(
      {divisionId, value, previous: {customValue}},
      {onSuccess: closeSheet},
    );
  }

  function describeOriginal([original, ...others]: PresetValue[]): string {
    if (!original) {
      return t('detail.originalNotSet');
    }
    return others.length > 0
      ? t('detail.originalByAge')
      : t(`detail.original.${original.source}`, {
          value: formatRuleValue(original),
        });
  }

  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <RuleEntryValues entry={entry} showsAges={divisionId === null}>
          {originalValues && !isReadOnly && (
            <CaptionLink
              caption={describeOriginal(originalValues)}
              linkText={t('detail.reset')}
              role="button"
              aria-label={t('detail.resetLabel', {name})}
              onPress={() => resetRuleValue.mutate({divisionId, key})}
            />
          )}
        </RuleEntryValues>
      </View>
      {!isReadOnly && (
        <View className="-mr-3 mt-0.5">
          <IconButton
            icon={Edit2}
            label={t('detail.edit', {name})}
            variant="plain"
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      {isEditing && (
        <RuleValueSheet
          ruleKey={key}
          initialValue={isRefused ? refusedInput.value : current}
          title={name}
          subtitle={names.getDivisionName(divisionId) || t('allDivisions')}
          isSaving={setRuleValue.isPending}
          error={errorMessage}
          onSave={saveValue}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
