import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFollowedTeamIds} from '../../hooks/follows/useFollowedTeamIds';
import type {EventView} from '../../services/generated/api';
import {EMPTY_FILTERS, type EventFilters} from '../../store/filterStore';
import FollowTeamSheet from '../follows/FollowTeamSheet';
import Chip from '../ui/Chip';

interface Props {
  event: EventView;
  isSelected: boolean;
  onChange: (changes: Partial<EventFilters>) => void;
}

/** Toggles the followed-teams filter. While no team is followed, it asks for one first. */
export default function FollowedFilterChip({
  event,
  isSelected,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('event');
  const hasFollows = useFollowedTeamIds(event.id).size > 0;
  const [isSelectingTeam, setIsSelectingTeam] = useState(false);

  function toggleFilter(): void {
    if (hasFollows || isSelected) {
      onChange({isFollowedOnly: !isSelected});
    } else {
      setIsSelectingTeam(true);
    }
  }

  return (
    <>
      <Chip
        kind="toggle"
        label={t('filters.followed')}
        isSelected={isSelected}
        onPress={toggleFilter}
      />
      {isSelectingTeam && (
        <FollowTeamSheet
          event={event}
          onFollowed={() => onChange({...EMPTY_FILTERS, isFollowedOnly: true})}
          onClose={() => setIsSelectingTeam(false)}
        />
      )}
    </>
  );
}
