import {useNavigation} from '@react-navigation/native';
import Book1 from 'iconsax-react-native/dist/esm/Book1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {usePendingInputs} from '../../../hooks/writes/usePendingInputs';
import type {RulesSheet, SelectedPreset} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {formatEdition} from '../../../utils/rules/formatCitation';

interface Props {
  eventId: string;
  sheet: RulesSheet;
  eventPreset: SelectedPreset | null;
  isReadOnly: boolean;
}

export default function SelectedPresetCard({
  eventId,
  sheet: {divisionId, preset},
  eventPreset,
  isReadOnly,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const navigation = useNavigation();
  const name = preset?.body ?? t('commonDefaults');
  const queuedSelection = [
    ...usePendingInputs('selectTiebreakerSet', eventId),
    ...usePendingInputs('selectPreset', eventId),
  ]
    .filter(input => input.divisionId === divisionId)
    .at(-1);

  function describeSelection(): string {
    if (!preset) {
      return eventPreset ? t('detail.otherSport') : t('detail.choosePreset');
    }
    const scope = preset.isInherited
      ? t('detail.inherited')
      : t('detail.ownPreset');
    return joinDetails(formatEdition(preset.edition), divisionId && scope);
  }

  function openPresetSelect(): void {
    navigation.navigate('PresetSelect', {
      eventId,
      divisionId: divisionId ?? undefined,
    });
  }

  return (
    <>
      {queuedSelection && (
        <Banner
          tone="caution"
          message={t('detail.queuedSelection', {name: queuedSelection.name})}
        />
      )}
      <ListCard>
        <ListRow
          icon={Book1}
          tone="rule"
          title={name}
          subtitle={describeSelection()}
          accessibilityLabel={t('detail.presetLabel', {name})}
          onPress={isReadOnly ? undefined : openPresetSelect}
        />
      </ListCard>
    </>
  );
}
