import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Sheet from '../../../components/sheets/Sheet';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import type {
  ColumnMapping,
  ImportPreview,
} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {joinDetails} from '../../../utils/joinDetails';
import ColumnMappingForm, {COLUMN_ROLES} from './ColumnMappingForm';

interface Props {
  preview: ImportPreview;
  isUpdating: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

/** Shows the column mapping or, where it is ambiguous, asks for it. */
export default function ColumnMappingCard({
  preview,
  isUpdating,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const {columnMapping, columnLabels, headerLineNumber, ambiguity} = preview;

  function submitMapping(mapping: ColumnMapping): void {
    setIsEditing(false);
    onChange(mapping);
  }

  const form = (
    <ColumnMappingForm
      columnLabels={columnLabels}
      initialMapping={columnMapping}
      isSaving={isUpdating}
      onSubmit={submitMapping}
    />
  );
  if (ambiguity) {
    return (
      <>
        <Banner
          tone="caution"
          title={t('ambiguityTitle')}
          message={t(`ambiguities.${ambiguity}`)}
        />
        {form}
      </>
    );
  }

  const columns = COLUMN_ROLES.flatMap(role => {
    const index = columnMapping[role];
    return index == null ? [] : {role, index};
  });
  const ignoredCount = columnLabels.length - columns.length;
  const note = joinDetails(
    (headerLineNumber ?? 1) > 1 &&
      t('columns.headerLine', {lineNumber: headerLineNumber}),
    ignoredCount > 0 && t('columns.ignored', {count: ignoredCount}),
  );

  return (
    <Card hasPadding={false} className="gap-1.5 px-4 pb-4 pt-1.5">
      <SectionHeader
        title={t('columns.title')}
        trailing={
          <Button
            label={t('columns.change')}
            accessibilityLabel={t('columns.changeLabel')}
            variant="tonal"
            size="small"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {columns.map(({role, index}) => (
        <View
          key={role}
          accessible
          className={isLargeText ? 'flex-col' : 'flex-row gap-3'}>
          <Text variant="bodyStrong" className="min-w-16">
            {t(`columns.roles.${role}`)}
          </Text>
          <Text color="foreground-subtle" numberOfLines={2} className="shrink">
            {joinDetails(
              t('columns.column', {number: index + 1}),
              columnLabels[index],
            )}
          </Text>
        </View>
      ))}
      {note ? (
        <Text variant="caption" color="foreground-subtle" className="pt-1">
          {note}
        </Text>
      ) : null}
      <Sheet
        isOpen={isEditing}
        title={t('columns.choose')}
        subtitle={t('columns.subtitle')}
        onClose={() => setIsEditing(false)}>
        {form}
      </Sheet>
    </Card>
  );
}
