import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import DivisionChips from '../../../components/divisions/DivisionChips';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import EmptyState from '../../../components/states/EmptyState';
import Button from '../../../components/ui/Button';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {BracketsView, EventView} from '../../../services/generated/api';
import {
  findTierBracket,
  listSeedingIssues,
} from '../../../utils/brackets/bracketSelectors';
import DirectorTierSection from './DirectorTierSection';
import SeedingIssues from './SeedingIssues';

interface Props {
  event: EventView;
  brackets: BracketsView;
  /** Defaults to the first division. */
  divisionId: string | undefined;
  onDivisionChange: (divisionId: string) => void;
  onRefresh: () => Promise<void>;
}

export default function TierList({
  event,
  brackets,
  divisionId,
  onDivisionChange,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation(['tiers', 'common']);
  const navigation = useNavigation();
  const eventId = event.id;
  const names = useEventNames(eventId);
  const division =
    event.divisions.find(({id}) => id === divisionId) ?? event.divisions[0];

  if (!division) {
    return (
      <ScreenScrollView>
        <EmptyState
          artwork="teams"
          title={t('list.noDivisionsTitle')}
          message={t('list.noDivisionsMessage')}
          action={{
            label: t('list.noDivisionsAction'),
            onPress: () => navigation.navigate('Divisions', {eventId}),
          }}
        />
      </ScreenScrollView>
    );
  }

  const tiers = event.tiers.filter(tier => tier.divisionId === division.id);
  return (
    <>
      <DivisionChips
        divisions={event.divisions}
        selectedId={division.id}
        onSelect={onDivisionChange}
      />
      <ScreenScrollView key={division.id} onRefresh={onRefresh}>
        <SeedingIssues
          issues={listSeedingIssues(brackets, division.id)}
          names={names}
        />
        {tiers.map((tier, order) => (
          <DirectorTierSection
            key={tier.id}
            event={event}
            tier={{...tier, order}}
            bracket={findTierBracket(brackets, tier.id)}
            names={names}
          />
        ))}
        {tiers.length === 0 && (
          <EmptyState
            artwork="bracket"
            title={t('list.emptyTitle', {division: division.name})}
            message={t('list.emptyMessage')}
          />
        )}
      </ScreenScrollView>
      {event.state !== 'complete' && (
        <ActionBar>
          <Button
            label={t('list.add')}
            variant={tiers.length > 0 ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('TierEdit', {
                eventId,
                divisionId: division.id,
              })
            }
            className="grow"
          />
          {tiers.length > 0 && (
            <Button
              label={t('common:actions.done')}
              onPress={navigation.goBack}
              className="grow"
            />
          )}
        </ActionBar>
      )}
    </>
  );
}
