import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FieldGrid from '../../../components/fields/FieldGrid';
import type {Option} from '../../../components/fields/OptionRow';
import SelectField from '../../../components/fields/SelectField';
import Button from '../../../components/ui/Button';
import type {ColumnMapping} from '../../../services/generated/api';

export const COLUMN_ROLES: (keyof ColumnMapping)[] = [
  'name',
  'division',
  'club',
  'city',
  'level',
  'status',
];

interface Props {
  columnLabels: string[];
  initialMapping: ColumnMapping;
  isSaving: boolean;
  onSubmit: (mapping: ColumnMapping) => void;
}

export default function ColumnMappingForm({
  columnLabels,
  initialMapping,
  isSaving,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const [mapping, setMapping] = useState(initialMapping);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasNameColumn = mapping.name != null;
  const columnOptions = columnLabels.map<Option<number | null>>(
    (label, index) => {
      const position = t('columns.column', {number: index + 1});
      return label
        ? {value: index, label, description: position}
        : {value: index, label: position};
    },
  );

  /** A column has at most one role, so its previous role becomes unmapped. */
  function mapColumn(role: keyof ColumnMapping, index: number | null): void {
    const previousRole =
      COLUMN_ROLES.find(other => mapping[other] === index) ?? role;
    setMapping({...mapping, [previousRole]: null, [role]: index});
  }

  function submitMapping(): void {
    setIsSubmitted(true);
    if (hasNameColumn) {
      onSubmit(mapping);
    }
  }

  return (
    <>
      <FieldGrid minColumnWidth={160}>
        {COLUMN_ROLES.map(role => (
          <SelectField
            key={role}
            label={t(`columns.roles.${role}`)}
            options={
              role === 'name'
                ? columnOptions
                : [{value: null, label: t('columns.none')}, ...columnOptions]
            }
            value={mapping[role] ?? null}
            error={
              role === 'name' && isSubmitted && !hasNameColumn
                ? t('columns.nameRequired')
                : undefined
            }
            onChange={index => mapColumn(role, index)}
          />
        ))}
      </FieldGrid>
      <Button
        label={t('columns.confirm')}
        isLoading={isSaving}
        onPress={submitMapping}
        className="mt-2"
      />
    </>
  );
}
