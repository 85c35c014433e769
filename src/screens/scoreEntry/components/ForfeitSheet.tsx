import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Sheet from '../../../components/sheets/Sheet';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import type {Side} from '../../../services/generated/api';
import {SIDES, type TeamNames} from '../../../utils/gameResult';

interface Props {
  isOpen: boolean;
  teamNames: TeamNames;
  forfeitRuns: number;
  onSelect: (forfeitedBy: Side) => void;
  onClose: () => void;
}

export default function ForfeitSheet({
  isOpen,
  teamNames,
  forfeitRuns,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['results', 'common']);
  return (
    <Sheet
      isOpen={isOpen}
      title={t('forfeit.title')}
      subtitle={t('forfeit.message')}
      onClose={onClose}>
      <ListCard>
        {SIDES.map(side => (
          <ListRow
            key={side}
            title={t('forfeit.confirm', {team: teamNames[side]})}
            subtitle={t('forfeit.outcome', {
              winner: teamNames[side === 'home' ? 'away' : 'home'],
              runs: forfeitRuns,
            })}
            leading={<TeamMonogram teamName={teamNames[side]} />}
            onPress={() => onSelect(side)}
          />
        ))}
      </ListCard>
      <Button
        label={t('common:actions.cancel')}
        variant="tonal"
        onPress={onClose}
      />
    </Sheet>
  );
}
