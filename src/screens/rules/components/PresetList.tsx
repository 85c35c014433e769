import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import OptionRow from '../../../components/fields/OptionRow';
import EmptyState from '../../../components/states/EmptyState';
import ListCard from '../../../components/ui/ListCard';
import type {Preset} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {formatEdition} from '../../../utils/rules/formatCitation';

interface Props {
  presets: Preset[];
  selectedId: string | null;
  onSelect: (presetId: string) => void;
  onClearSearch: () => void;
}

export default function PresetList({
  presets,
  selectedId,
  onSelect,
  onClearSearch,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  if (presets.length === 0) {
    return (
      <EmptyState
        artwork="search"
        title={t('select.emptyTitle')}
        message={t('select.emptyMessage')}
        action={{label: t('select.showAll'), onPress: onClearSearch}}
      />
    );
  }
  return (
    <ListCard>
      {presets.map(({id, body, edition, values, tiebreakerSetId}) => (
        <OptionRow
          key={id}
          label={body}
          description={joinDetails(
            formatEdition(edition),
            values.length > 0 && t('select.citedCount', {count: values.length}),
            tiebreakerSetId && t('select.hasTiebreakers'),
          )}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListCard>
  );
}
