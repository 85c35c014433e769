import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import OptionRow from '../../../components/fields/OptionRow';
import StepperRow from '../../../components/fields/StepperRow';
import SwitchField from '../../../components/fields/SwitchField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {DivisionView, EventView} from '../../../services/generated/api';

const GAME_COUNT = {minimum: 1, maximum: 15};
const DEFAULT_GAME_COUNT = 2;

interface Props {
  event: EventView;
  division: DivisionView;
  onClose: () => void;
}

export default function PoolGamesSheet({
  event,
  division,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['teams', 'common']);
  const refusedInput = useRefusedInput('updateDivision');
  const {poolGameCount: initialCount} =
    refusedInput?.divisionId === division.id
      ? {...division, ...refusedInput.changes}
      : division;
  const [isRoundRobin, setIsRoundRobin] = useState(initialCount === null);
  const [gameCount, setGameCount] = useState(
    initialCount ?? DEFAULT_GAME_COUNT,
  );
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const updateDivision = useQueuedWrite('updateDivision', event.id, {
    onError: (_error, message) => setErrorMessage(message),
  });

  async function saveGameCount(): Promise<void> {
    const changes = {poolGameCount: isRoundRobin ? null : gameCount};
    const results = await Promise.allSettled(
      (appliesToAll ? event.divisions : [division])
        .filter(({poolGameCount}) => poolGameCount !== changes.poolGameCount)
        .map(({id, poolGameCount}) =>
          updateDivision.mutateAsync({
            divisionId: id,
            changes,
            previous: {poolGameCount},
          }),
        ),
    );
    if (results.every(result => result.status === 'fulfilled')) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('poolGames.title')}
      message={t('poolGames.subtitle')}
      confirmLabel={t('common:actions.save')}
      isLoading={updateDivision.isPending}
      error={errorMessage}
      onConfirm={saveGameCount}
      onClose={onClose}>
      <View>
        <OptionRow
          label={t('poolGames.roundRobin')}
          description={t('poolGames.roundRobinHint')}
          isSelected={isRoundRobin}
          onPress={() => setIsRoundRobin(true)}
        />
        <OptionRow
          label={t('poolGames.fixed')}
          description={t('poolGames.fixedHint')}
          isSelected={!isRoundRobin}
          onPress={() => setIsRoundRobin(false)}
        />
        {!isRoundRobin && (
          <StepperRow
            label={t('poolGames.count')}
            value={gameCount}
            {...GAME_COUNT}
            onChange={setGameCount}
          />
        )}
        {event.divisions.length > 1 && (
          <SwitchField
            label={t('poolGames.allDivisions')}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
      </View>
      {event.gameCount > 0 && <Banner message={t('poolGames.existingGames')} />}
    </ConfirmSheet>
  );
}
