import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventFilters} from '../../store/filterStore';
import EmptyState from '../states/EmptyState';

interface Props {
  filters: EventFilters;
  hasFollows: boolean;
  onClearFilters: () => void;
}

function getEmptyReason(
  filters: EventFilters,
  hasFollows: boolean,
): 'noFollows' | 'noLiveGames' | 'noMatches' {
  if (filters.isFollowedOnly && !hasFollows) {
    return 'noFollows';
  }
  return filters.isLiveOnly ? 'noLiveGames' : 'noMatches';
}

export default function NoMatchingGames({
  filters,
  hasFollows,
  onClearFilters,
}: Props): ReactElement {
  const {t} = useTranslation('event');
  const reason = getEmptyReason(filters, hasFollows);
  return (
    <EmptyState
      artwork={reason === 'noFollows' ? 'teams' : 'search'}
      title={t(`schedule.${reason}.title`)}
      message={t(`schedule.${reason}.message`)}
      action={{label: t('filters.clear'), onPress: onClearFilters}}
    />
  );
}
