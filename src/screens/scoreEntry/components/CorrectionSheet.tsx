import Lock from 'iconsax-react-native/dist/esm/Lock';
import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {useEventLookup} from '../../../hooks/events/useEventLookup';
import type {
  AffectedGame,
  CorrectionPolicy,
} from '../../../services/generated/api';
import AffectedGameCard from './AffectedGameCard';

const POLICIES = [
  {policy: 'keep_as_played', icon: Lock, tone: 'accent'},
  {policy: 'replay', icon: Refresh2, tone: 'danger'},
] as const;

interface Props {
  eventId: string;
  affectedGames: AffectedGame[];
  onSave: (policy?: CorrectionPolicy) => void;
  onClose: () => void;
}

export default function CorrectionSheet({
  eventId,
  affectedGames,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['results', 'common']);
  const lookup = useEventLookup(eventId);
  const startedCount = affectedGames.filter(game => game.hasStarted).length;

  return (
    <Sheet
      isOpen
      title={t('correction.title', {count: affectedGames.length})}
      subtitle={t('correction.message', {count: startedCount})}
      onClose={onClose}>
      {affectedGames.map(affectedGame => (
        <AffectedGameCard
          key={affectedGame.gameId}
          affectedGame={affectedGame}
          lookup={lookup}
        />
      ))}
      {startedCount > 0 ? (
        <ListCard>
          {POLICIES.map(({policy, icon, tone}) => (
            <ListRow
              key={policy}
              icon={icon}
              tone={tone}
              title={t(`correction.${policy}.title`)}
              subtitle={t(`correction.${policy}.message`, {
                count: startedCount,
              })}
              onPress={() => onSave(policy)}
            />
          ))}
        </ListCard>
      ) : (
        <Button label={t('correction.save')} onPress={onSave} />
      )}
      <Button
        label={t('common:actions.cancel')}
        variant="tonal"
        onPress={onClose}
      />
    </Sheet>
  );
}
