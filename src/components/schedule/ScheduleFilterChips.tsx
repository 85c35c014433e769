import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EventView} from '../../services/generated/api';
import type {EventFilters} from '../../store/filterStore';
import ChipRow from '../layout/ChipRow';
import Chip from '../ui/Chip';
import FilterMenuChip from './FilterMenuChip';
import FollowedFilterChip from './FollowedFilterChip';

interface Props {
  event: EventView;
  filters: EventFilters;
  hasFollowFilter: boolean;
  onChange: (changes: Partial<EventFilters>) => void;
}

export default function ScheduleFilterChips({
  event,
  filters,
  hasFollowFilter,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'filters'});
  return (
    <ChipRow>
      {hasFollowFilter && (
        <FollowedFilterChip
          event={event}
          isSelected={filters.isFollowedOnly}
          onChange={onChange}
        />
      )}
      {event.divisions.length > 1 && (
        <FilterMenuChip
          label={t('division')}
          allLabel={t('allDivisions')}
          items={event.divisions}
          selectedId={filters.divisionId}
          onSelect={divisionId => onChange({divisionId})}
        />
      )}
      <FilterMenuChip
        label={t('field')}
        allLabel={t('allFields')}
        items={event.venue.fields}
        selectedId={filters.fieldId}
        onSelect={fieldId => onChange({fieldId})}
      />
      {(event.state !== 'complete' || filters.isLiveOnly) && (
        <Chip
          kind="toggle"
          label={t('live')}
          leading={<View className="h-2 w-2 rounded-full bg-danger" />}
          isSelected={filters.isLiveOnly}
          onPress={() => onChange({isLiveOnly: !filters.isLiveOnly})}
        />
      )}
    </ChipRow>
  );
}
