import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {EventView} from '../../services/generated/api';
import type {EventFilters} from '../../store/filterStore';
import ChipRow from '../layout/ChipRow';
import Chip, {IsCompactChipContext} from '../ui/Chip';
import FilterMenuChip from './FilterMenuChip';
import FollowedFilterChip from './FollowedFilterChip';

/** The window width that four chips need at their regular size. */
const MIN_REGULAR_WIDTH = 375;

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
  const {width} = useWindowDimensions();
  return (
    <IsCompactChipContext value={hasFollowFilter && width < MIN_REGULAR_WIDTH}>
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
    </IsCompactChipContext>
  );
}
