import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import {findBracketGame} from '../../utils/brackets/bracketSelectors';
import MissingBracketState from './components/MissingBracketState';
import SlotAssignmentForm from './components/SlotAssignmentForm';

export default function BracketSlotAssignmentScreen({
  route,
}: ScreenProps<'BracketSlotAssignment'>): ReactElement {
  const {t} = useTranslation('tiers', {keyPrefix: 'assignment'});
  const {eventId, gameId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const bracketsQuery = useGetBrackets(eventId);

  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => (
          <QueryState query={bracketsQuery}>
            {brackets => {
              const game = findBracketGame(brackets, gameId);
              return game ? (
                <SlotAssignmentForm event={event} game={game} />
              ) : (
                <MissingBracketState eventId={eventId} title={t('notFound')} />
              );
            }}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
