import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import SelectField from '../../../components/fields/SelectField';
import GameCard from '../../../components/games/GameCard';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Banner from '../../../components/ui/Banner';
import {showToast} from '../../../components/ui/showToast';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {
  BracketGameView,
  CorrectionPolicy,
  EventView,
  Side,
} from '../../../services/generated/api';
import {SIDES} from '../../../utils/gameResult';

/** The option value of a slot without an assigned team. */
const FROM_RESULTS = 'fromResults';

interface Props {
  event: EventView;
  game: BracketGameView;
}

export default function SlotAssignmentForm({event, game}: Props): ReactElement {
  const {t} = useTranslation('tiers', {keyPrefix: 'assignment'});
  const names = useEventNames(event.id);
  const assignBracketSlot = useQueuedWrite('assignBracketSlot', event.id);
  const [isConfirmingReplay, setIsConfirmingReplay] = useState(false);
  const lockedSides = SIDES.filter(side => game[`${side}Slot`].isLocked);
  const teamOptions = event.teams
    .filter(team => team.divisionId === game.divisionId)
    .map(team => ({
      value: team.id,
      label: team.name,
      description: team.isWithdrawn
        ? t('withdrawn')
        : names.getPoolName(team.poolId),
      leading: <TeamMonogram teamName={team.name} />,
      isDisabled: team.isWithdrawn,
    }));

  function assignTeam(
    side: Side,
    value: string,
    correctionPolicy: CorrectionPolicy,
  ): void {
    const teamId = value === FROM_RESULTS ? null : value;
    // An earlier write in the queue can swap the sides.
    const previous = {[`${side}Source`]: game[`${side}Source`]};
    assignBracketSlot.mutate(
      {gameId: game.id, side, teamId, correctionPolicy, previous},
      {onSuccess: () => showToast(t('saved'))},
    );
  }

  function replayGame(): void {
    setIsConfirmingReplay(false);
    for (const side of lockedSides) {
      assignTeam(side, FROM_RESULTS, 'replay');
    }
  }

  return (
    <ScreenScrollView>
      <GameCard
        game={game}
        names={names}
        timeZone={event.venue.timeZone}
        showsDay
      />
      {game.isAssignable && (
        <>
          {SIDES.map(side => (
            <SelectField
              key={side}
              label={t(`sides.${side}`)}
              hint={
                lockedSides.includes(side)
                  ? t('chosen', {source: game[`${side}Source`]})
                  : t('fromResults')
              }
              options={[
                {
                  value: FROM_RESULTS,
                  label: game[`${side}Source`] ?? '',
                  description: t('fromResults'),
                },
                ...teamOptions,
              ]}
              value={
                (lockedSides.includes(side) && game[`${side}TeamId`]) ||
                FROM_RESULTS
              }
              onChange={value => assignTeam(side, value, 'keep_as_played')}
            />
          ))}
          <Text variant="caption" color="foreground-subtle">
            {t('explanation')}
          </Text>
        </>
      )}
      {!game.isAssignable && lockedSides.length === 0 && (
        <Banner message={t(game.isNeeded ? 'started' : 'notNeeded')} />
      )}
      {!game.isAssignable && lockedSides.length > 0 && (
        <Banner
          tone="caution"
          title={t('keptTitle')}
          message={lockedSides
            .map(side =>
              t('kept', {
                team: names.getTeamName(game[`${side}TeamId`]),
                source: game[`${side}Source`],
              }),
            )
            .join(' ')}
          action={{
            label: t('replay'),
            onPress: () => setIsConfirmingReplay(true),
          }}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingReplay}
        title={t('replayTitle')}
        message={t('replayMessage')}
        confirmLabel={t('replayConfirm')}
        isDestructive
        onConfirm={replayGame}
        onClose={() => setIsConfirmingReplay(false)}
      />
    </ScreenScrollView>
  );
}
