import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import MissingBracketState from './components/MissingBracketState';
import TierForm from './components/TierForm';

export default function TierEditScreen({
  route,
}: ScreenProps<'TierEdit'>): ReactElement {
  const {t} = useTranslation('tiers');
  const {eventId, divisionId, tierId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const bracketsQuery = useGetBrackets(eventId);
  const division = eventQuery.data?.divisions.find(({id}) => id === divisionId);
  const tier = eventQuery.data?.tiers.find(({id}) => id === tierId);

  return (
    <Screen
      title={t(tierId ? 'editor.editTitle' : 'editor.addTitle')}
      subtitle={division?.name}>
      <QueryState query={eventQuery}>
        {event =>
          !division || (tierId && !tier) ? (
            <MissingBracketState
              eventId={eventId}
              title={t('editor.notFound')}
            />
          ) : (
            <QueryState query={bracketsQuery}>
              {brackets => (
                <TierForm
                  event={event}
                  brackets={brackets}
                  divisionId={divisionId}
                  tier={tier}
                />
              )}
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}
