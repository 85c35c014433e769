import Add from 'iconsax-react-native/dist/esm/Add';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import OptionSheet from '../../../components/sheets/OptionSheet';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {
  Placing,
  PlacingGroup,
  Team,
} from '../../../services/generated/api';
import {formatGroupName} from '../../../utils/brackets/formatTier';
import type {EventNames} from '../../../utils/eventLookup';
import {listSuggestedPlacings, type PlacingEntry} from '../placingEntries';
import PlacingRow from './PlacingRow';
import PlacingSheet from './PlacingSheet';

interface Props {
  group: PlacingGroup;
  entries: PlacingEntry[];
  /** The teams of the group's division. */
  teams: Team[];
  names: EventNames;
  onSet: (placings: Placing[]) => void;
  onClear: (teamId: string) => void;
}

export default function PlacingGroupEditor({
  group,
  entries,
  teams,
  names,
  onSet,
  onClear,
}: Props): ReactElement {
  const {t} = useTranslation('closeEvent');
  const [isAddingTeam, setIsAddingTeam] = useState(false);
  const [editedEntry, setEditedEntry] = useState<PlacingEntry>();
  const {divisionId, tierId} = group;
  const groupName = formatGroupName(group, names);
  const suggestions = listSuggestedPlacings(entries);
  const otherTeams = teams.filter(
    ({id}) => !entries.some(({placing}) => placing.teamId === id),
  );

  return (
    <>
      <SectionHeader
        title={groupName}
        variant="title"
        trailing={
          otherTeams.length > 0 && (
            <Button
              variant="plain"
              size="small"
              label={t('addTeam')}
              accessibilityLabel={t('addTeamLabel', {group: groupName})}
              icon={Add}
              className="-mx-4"
              onPress={() => setIsAddingTeam(true)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <Banner
          tone="caution"
          title={t('suggestionTitle', {count: suggestions.length})}
          message={t(tierId ? 'bracketSuggestions' : 'poolSuggestions')}>
          <Button
            size="small"
            label={t('useSuggestions')}
            accessibilityLabel={t('useSuggestionsLabel', {group: groupName})}
            onPress={() => onSet(suggestions)}
            className="mt-1.5 self-start"
          />
        </Banner>
      )}
      {entries.length === 0 ? (
        <Banner tone="caution" message={t('noTeams')} />
      ) : (
        <ListCard>
          {entries.map(entry => (
            <PlacingRow
              key={entry.placing.teamId}
              rank={entry.placing.place}
              teamName={names.getTeamName(entry.placing.teamId)}
              subtitle={
                entry.origin === 'results' ? undefined : t(entry.origin)
              }
              onPress={() => setEditedEntry(entry)}
            />
          ))}
        </ListCard>
      )}
      {editedEntry && (
        <PlacingSheet
          entry={editedEntry}
          teamName={names.getTeamName(editedEntry.placing.teamId)}
          teamCount={teams.length}
          onSet={placing => onSet([placing])}
          onClear={() => onClear(editedEntry.placing.teamId)}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
      <OptionSheet
        isOpen={isAddingTeam}
        title={t('addTeamLabel', {group: groupName})}
        options={otherTeams.map(({id, name}) => ({value: id, label: name}))}
        onSelect={teamId =>
          onSet([{divisionId, tierId, teamId, place: entries.length + 1}])
        }
        onClose={() => setIsAddingTeam(false)}
      />
    </>
  );
}
