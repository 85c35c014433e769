import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OptionRow from '../../../components/fields/OptionRow';
import SearchField from '../../../components/fields/SearchField';
import SegmentedControl from '../../../components/fields/SegmentedControl';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import RulesDisclaimer from '../../../components/rules/RulesDisclaimer';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {
  DivisionView,
  EventView,
  Preset,
  SelectedPreset,
} from '../../../services/generated/api';
import {normalizeSearchText} from '../../../utils/normalizeSearchText';
import {formatPresetName} from '../../../utils/rules/formatCitation';
import {listSportOptions} from '../../../utils/sports';
import LiveStandingsWarning from './LiveStandingsWarning';
import PresetList from './PresetList';

interface Props {
  event: EventView;
  /** Undefined selects the preset of the whole event. */
  division: DivisionView | undefined;
  presets: Preset[];
  currentPreset: SelectedPreset | null;
  onSaved: () => void;
}

export default function PresetPicker({
  event,
  division,
  presets,
  currentPreset,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation(['rules', 'common']);
  const storedPresetId =
    currentPreset && !currentPreset.isInherited ? currentPreset.id : null;
  const [presetId, setPresetId] = useState(storedPresetId);
  const [sport, setSport] = useState(
    (division ?? currentPreset ?? event.divisions[0])?.sport ?? 'softball',
  );
  const [searchText, setSearchText] = useState('');
  const selectPreset = useQueuedWrite('selectPreset', event.id);

  const searchWords = normalizeSearchText(searchText).split(' ');
  const matchingPresets = presets
    .filter(preset => {
      const name = normalizeSearchText(formatPresetName(preset));
      return (
        preset.sport === sport && searchWords.every(word => name.includes(word))
      );
    })
    .sort(
      (a, b) =>
        Number(b.id === storedPresetId) - Number(a.id === storedPresetId) ||
        a.body.localeCompare(b.body),
    );
  const noPresetName = division ? t('select.inherit') : t('commonDefaults');
  const selectedName =
    presets.find(({id}) => id === presetId)?.body ?? noPresetName;

  function savePreset(): void {
    selectPreset.mutate(
      {
        divisionId: division?.id ?? null,
        presetId,
        name: selectedName,
        previous: {presetId: storedPresetId},
      },
      {onSuccess: onSaved},
    );
  }

  return (
    <>
      <ScreenScrollView>
        <LiveStandingsWarning event={event} />
        <SearchField
          label={t('select.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!division && (
          <SegmentedControl
            label={t('select.sport')}
            options={listSportOptions()}
            value={sport}
            onChange={setSport}
          />
        )}
        <ListCard>
          <OptionRow
            label={noPresetName}
            description={
              division
                ? t('select.inheritDescription')
                : t('select.defaultsDescription')
            }
            isSelected={presetId === null}
            onPress={() => setPresetId(null)}
          />
        </ListCard>
        <PresetList
          presets={matchingPresets}
          selectedId={presetId}
          onSelect={setPresetId}
          onClearSearch={() => setSearchText('')}
        />
        <RulesDisclaimer />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('select.confirm', {name: selectedName})}
          className="grow"
          isLoading={selectPreset.isPending}
          onPress={savePreset}
        />
      </ActionBar>
    </>
  );
}
