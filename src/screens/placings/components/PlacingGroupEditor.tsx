import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import OptionSheet from '../../../components/sheets/OptionSheet';
import Sheet from '../../../components/sheets/Sheet';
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
import type {PlacingEntry} from '../placingEntries';
import PlacingForm from './PlacingForm';
import PlacingRow from './PlacingRow';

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
  const [openSheet, setOpenSheet] = useState<'placing' | 'teams'>();
  const [editedEntry, setEditedEntry] = useState<PlacingEntry>();
  const {divisionId, tierId} = group;
  const groupName = formatGroupName(group, names);
  const suggestions = entries
    .filter(({origin}) => origin === 'suggested')
    .map(({placing}) => placing);
  const otherTeams = teams.filter(
    ({id}) => !entries.some(({placing}) => placing.teamId === id),
  );
  const closeSheet = (): void => setOpenSheet(undefined);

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
              onPress={() => setOpenSheet('teams')}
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
              onPress={() => {
                setEditedEntry(entry);
                setOpenSheet('placing');
              }}
            />
          ))}
        </ListCard>
      )}
      <Sheet
        isOpen={openSheet === 'placing'}
        title={names.getTeamName(editedEntry?.placing.teamId)}
        subtitle={t('placeHint')}
        onClose={closeSheet}>
        {editedEntry && (
          <PlacingForm
            key={editedEntry.placing.teamId}
            entry={editedEntry}
            teamCount={teams.length}
            onSet={placing => {
              onSet([placing]);
              closeSheet();
            }}
            onClear={() => {
              onClear(editedEntry.placing.teamId);
              closeSheet();
            }}
          />
        )}
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'teams'}
        title={t('addTeamLabel', {group: groupName})}
        options={otherTeams.map(({id, name}) => ({value: id, label: name}))}
        onSelect={teamId =>
          onSet([{divisionId, tierId, teamId, place: entries.length + 1}])
        }
        onClose={closeSheet}
      />
    </>
  );
}
