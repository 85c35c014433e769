import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Option} from '../../../components/fields/OptionRow';
import SelectField from '../../../components/fields/SelectField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {EventView, Team} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import {joinDetails} from '../../../utils/joinDetails';
import {showOutcomeToast} from '../../games/showOutcomeToast';
import {createDraft, parseDraft, type TimeSlotDraft} from '../timeSlotDraft';
import MoveFeedback from './MoveFeedback';
import StandingsInclusionFields from './StandingsInclusionFields';
import TimeSlotFields from './TimeSlotFields';

interface Props {
  event: EventView;
  /** The teams that have a possible opponent. */
  teams: Team[];
}

export default function GameCreateForm({event, teams}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const {timeZone} = event.venue;
  const names = useEventNames(event.id);
  const refusedInput = useRefusedInput('createGame');
  const [awayTeamId, setAwayTeamId] = useState(refusedInput?.awayTeamId);
  const [homeTeamId, setHomeTeamId] = useState(refusedInput?.homeTeamId);
  const [draft, setDraft] = useState(
    createDraft(refusedInput?.timeSlot ?? {}, timeZone),
  );
  const [countsInStandings, setCountsInStandings] = useState(
    refusedInput?.countsInStandings ?? {home: true, away: true},
  );
  const createGame = useQueuedWrite('createGame', event.id, {
    onError: () => {},
  });

  const away = teams.find(team => team.id === awayTeamId);
  const opponents = teams.filter(
    team => team.divisionId === away?.divisionId && team !== away,
  );
  const home = opponents.find(team => team.id === homeTeamId);
  const teamIds = away && home && {awayTeamId: away.id, homeTeamId: home.id};
  const timeSlot = parseDraft(draft, timeZone);
  const hasDraftValues = Object.values(draft).some(Boolean);
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(
    away !== undefined || hasDraftValues,
  );

  function createOption({id, name, divisionId, poolId}: Team): Option<string> {
    return {
      value: id,
      label: name,
      description: joinDetails(
        names.getDivisionName(divisionId),
        names.getPoolName(poolId),
      ),
      leading: <TeamMonogram teamName={name} />,
    };
  }

  function changeDraft(nextDraft: TimeSlotDraft): void {
    setDraft(nextDraft);
    createGame.reset();
  }

  function saveGame(): void {
    if (!teamIds) {
      return;
    }
    const poolId = home.poolId === away.poolId ? home.poolId : null;
    createGame.mutate(
      {
        id: refusedInput?.id ?? createId(),
        eventId: event.id,
        divisionId: home.divisionId,
        poolId,
        ...teamIds,
        timeSlot,
        countsInStandings,
      },
      {
        onSuccess(outcome) {
          showOutcomeToast(outcome, t('create.saved'));
          leaveScreen();
        },
      },
    );
  }

  return (
    <>
      <ScreenScrollView>
        <Card className="gap-3">
          <SelectField
            label={t('create.awayTeam')}
            options={teams.map(createOption)}
            value={away?.id}
            onChange={setAwayTeamId}
          />
          <SelectField
            label={t('create.homeTeam')}
            options={opponents.map(createOption)}
            value={home?.id}
            isDisabled={!away}
            onChange={setHomeTeamId}
          />
        </Card>
        <TimeSlotFields
          event={event}
          subject={teamIds}
          value={draft}
          onChange={changeDraft}
        />
        {hasDraftValues ? (
          <Button
            label={t('create.clearTimeSlot')}
            variant="surface"
            size="small"
            onPress={() => changeDraft(createDraft({}, timeZone))}
          />
        ) : (
          <Text variant="caption" color="foreground-subtle" className="px-1">
            {t('create.unscheduledHint')}
          </Text>
        )}
        {teamIds && (
          <StandingsInclusionFields
            getTeamName={side => names.getTeamName(teamIds[`${side}TeamId`])}
            value={countsInStandings}
            onChange={setCountsInStandings}
          />
        )}
      </ScreenScrollView>
      <MoveFeedback eventId={event.id} error={createGame.error} />
      <ActionBar>
        <Button
          label={t('create.save')}
          isDisabled={!teamIds || (hasDraftValues && !timeSlot)}
          isLoading={createGame.isPending}
          onPress={saveGame}
          className="grow"
        />
      </ActionBar>
      {guardSheet}
    </>
  );
}
