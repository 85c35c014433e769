import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SwitchField from '../../../components/fields/SwitchField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenList from '../../../components/layout/ScreenList';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import Tag from '../../../components/ui/Tag';
import {useImportTeams} from '../../../hooks/import/useImportTeams';
import type {EventView, ImportPreview} from '../../../services/generated/api';
import {listPreviewItems, type PreviewItem} from '../previewItems';
import {useImportChoices, type ImportDraft} from '../useImportChoices';
import ColumnMappingCard from './ColumnMappingCard';
import PreviewRow from './PreviewRow';
import PreviewSummary from './PreviewSummary';
import UnknownDivisionsCard from './UnknownDivisionsCard';

interface Props {
  event: EventView;
  draft: ImportDraft;
  onDraftChange: (draft: ImportDraft) => void;
  onEditText: () => void;
  onImported: (result: ImportPreview) => void;
}

export default function PreviewStep({
  event,
  draft,
  onDraftChange,
  onEditText,
  onImported,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const {request, preview} = draft;
  const {isUpdating, chooseColumns, chooseDivisions, chooseRow} =
    useImportChoices(event.id, draft, onDraftChange);
  const importTeams = useImportTeams(event.id);
  const [createsPools, setCreatesPools] = useState(true);
  const items = useMemo(() => listPreviewItems(preview), [preview]);

  function renderItem({item}: {item: PreviewItem}): ReactElement {
    return item.kind === 'row' ? (
      <PreviewRow
        row={item.row}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onChoose={chooseRow}
      />
    ) : (
      <View className="py-3">
        <SectionHeader
          title={t(`rows.${item.kind}`)}
          trailing={
            <Tag
              label={String(item.rowCount)}
              tone={item.kind === 'readyTitle' ? 'accent' : 'caution'}
            />
          }
        />
      </View>
    );
  }

  return (
    <>
      <ScreenList
        data={items}
        renderItem={renderItem}
        getItemType={item => item.kind}
        keyExtractor={item =>
          item.kind === 'row' ? String(item.row.lineNumber) : item.kind
        }
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View className="gap-3">
            {!preview.ambiguity && <PreviewSummary preview={preview} />}
            {preview.unknownDivisions.length > 0 && (
              <UnknownDivisionsCard
                event={event}
                divisions={preview.unknownDivisions}
                onChoose={chooseDivisions}
              />
            )}
            {preview.automaticPoolCount > 0 && (
              <ListCard>
                <SwitchField
                  label={t('pools.label', {count: preview.automaticPoolCount})}
                  hint={t('pools.hint')}
                  value={createsPools}
                  onChange={setCreatesPools}
                />
              </ListCard>
            )}
            <ColumnMappingCard
              preview={preview}
              isUpdating={isUpdating}
              onChange={chooseColumns}
            />
            {preview.isRoster && !preview.ambiguity && (
              <Banner icon={ShieldTick} message={t('roster')} />
            )}
          </View>
        }
      />
      <ActionBar>
        <Button
          label={t('editList')}
          variant="secondary"
          isDisabled={importTeams.isPending}
          onPress={onEditText}
        />
        <Button
          label={t('import', {count: preview.teamCount})}
          isDisabled={preview.teamCount === 0}
          isLoading={isUpdating || importTeams.isPending}
          onPress={() =>
            importTeams.mutate(
              {...request, createsPools},
              {onSuccess: onImported},
            )
          }
          className="grow basis-40"
        />
      </ActionBar>
    </>
  );
}
