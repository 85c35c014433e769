import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {useEventLookup} from '../../../hooks/events/useEventLookup';
import {useCloseEvent} from '../../../hooks/placings/useCloseEvent';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {describeError} from '../../../refusals/describeError';
import type {
  EventView,
  Placing,
  PlacingProposalView,
} from '../../../services/generated/api';
import {formatGroupName} from '../../../utils/brackets/formatTier';
import {listPlacingEntries, listSuggestedPlacings} from '../placingEntries';
import CloseReadinessCard from './CloseReadinessCard';
import PlacingGroupEditor from './PlacingGroupEditor';

interface Props {
  event: EventView;
  proposal: PlacingProposalView;
  onRefresh: () => Promise<void>;
}

export default function CloseEventForm({
  event,
  proposal,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('closeEvent');
  const navigation = useNavigation();
  const lookup = useEventLookup(event.id);
  const closeEvent = useCloseEvent(event.id);
  const [manualPlacings, setManualPlacings] = useState<Placing[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const {guardSheet} = useUnsavedChangesGuard(manualPlacings.length > 0);

  const unconfirmedCount = proposal.unconfirmedGameIds.length;
  const unfinishedCount = proposal.unfinishedGameIds.length;
  const sections = proposal.groups.map(group => ({
    group,
    entries: listPlacingEntries(group, manualPlacings),
  }));
  const openGroupNames = sections
    .filter(
      ({entries}) =>
        entries[0]?.placing.place !== 1 ||
        entries.some(({origin}) => origin === 'suggested'),
    )
    .map(({group}) => formatGroupName(group, lookup));
  const suggestionGroups = sections
    .map(({entries}) => listSuggestedPlacings(entries))
    .filter(placings => placings.length > 0);
  const isReady = openGroupNames.length === 0 && unconfirmedCount === 0;

  function setPlacings(placings: Placing[]): void {
    const teamIds = placings.map(({teamId}) => teamId);
    setManualPlacings(current => [
      ...current.filter(({teamId}) => !teamIds.includes(teamId)),
      ...placings,
    ]);
  }

  function clearPlacing(teamId: string): void {
    setManualPlacings(current =>
      current.filter(placing => placing.teamId !== teamId),
    );
  }

  function openConfirmation(): void {
    closeEvent.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <CloseReadinessCard
          openGroupNames={openGroupNames}
          hasUnconfirmedScores={unconfirmedCount > 0}>
          {suggestionGroups.length > 1 && (
            <Button
              size="small"
              label={t('useAllSuggestions')}
              onPress={() => setPlacings(suggestionGroups.flat())}
              className="mt-2 self-start"
            />
          )}
        </CloseReadinessCard>
        {unconfirmedCount > 0 && (
          <Banner
            tone="caution"
            title={t('unconfirmedTitle', {count: unconfirmedCount})}
            message={t('unconfirmedMessage')}
            action={{
              label: t('review'),
              onPress: () =>
                navigation.navigate('PendingReviews', {eventId: event.id}),
            }}
          />
        )}
        {sections.map(({group, entries}) => (
          <PlacingGroupEditor
            key={group.tierId ?? group.divisionId}
            group={group}
            entries={entries}
            teams={event.teams.filter(
              team => team.divisionId === group.divisionId,
            )}
            names={lookup}
            onSet={setPlacings}
            onClear={clearPlacing}
          />
        ))}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('title')}
          variant={isReady ? 'primary' : 'secondary'}
          onPress={openConfirmation}
          className="grow"
        />
      </ActionBar>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('confirmTitle', {name: event.name})}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        isLoading={closeEvent.isPending}
        error={
          closeEvent.error ? describeError(closeEvent.error, lookup) : undefined
        }
        onConfirm={() =>
          closeEvent.mutate(manualPlacings, {
            onSuccess: () => setIsConfirming(false),
          })
        }
        onClose={() => setIsConfirming(false)}>
        {unfinishedCount > 0 && (
          <Banner
            tone="caution"
            message={t('cancelledGames', {count: unfinishedCount})}
          />
        )}
      </ConfirmSheet>
      {guardSheet}
    </>
  );
}
