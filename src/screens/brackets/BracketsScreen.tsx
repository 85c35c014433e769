import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import DivisionChips from '../../components/divisions/DivisionChips';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useSelectedDivision} from '../../hooks/events/useSelectedDivision';
import {useOpenEventTab} from '../../navigation/useOpenEventTab';
import {findTierBracket} from '../../utils/brackets/bracketSelectors';
import BracketSkeleton from './components/BracketSkeleton';
import PublicTierSection from './components/PublicTierSection';

export default function BracketsScreen(): ReactElement {
  const {t} = useTranslation('brackets');
  const event = useCurrentEvent();
  const openEventTab = useOpenEventTab(event.code);
  const {division, selectDivision} = useSelectedDivision(event);
  const bracketsQuery = useGetBrackets(event.id);
  const tiers = event.tiers.filter(tier => tier.divisionId === division?.id);

  return (
    <>
      <DivisionChips
        divisions={event.divisions}
        selectedId={division?.id}
        onSelect={selectDivision}
      />
      <QueryState query={bracketsQuery} skeleton={<BracketSkeleton />}>
        {brackets => (
          <ScreenScrollView
            key={division?.id}
            onRefresh={bracketsQuery.refetch}>
            {tiers.map(tier => (
              <PublicTierSection
                key={tier.id}
                event={event}
                tier={tier}
                bracket={findTierBracket(brackets, tier.id)}
              />
            ))}
            {tiers.length === 0 && (
              <EmptyState
                artwork="bracket"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  onPress: () => openEventTab('Standings'),
                }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </>
  );
}
