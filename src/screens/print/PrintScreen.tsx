import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import QueryState from '../../components/states/QueryState';
import SkeletonCards from '../../components/states/SkeletonCards';
import Banner from '../../components/ui/Banner';
import Text from '../../components/ui/Text';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetEventRules} from '../../hooks/rules/useGetEventRules';
import type {ScreenProps} from '../../navigation/types';
import PrintoutList from './components/PrintoutList';

export default function PrintScreen({
  route,
}: ScreenProps<'Print'>): ReactElement {
  const {t} = useTranslation('print');
  const {eventId} = route.params;
  const eventQuery = useEventWithGames(useGetEvent(eventId));
  const bracketsQuery = useGetBrackets(eventId);
  const rulesQuery = useGetEventRules(eventId);
  const skeleton = <SkeletonCards cardCount={1} rowCount={6} />;

  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.event.name}>
      <QueryState query={eventQuery} skeleton={skeleton}>
        {({event, games}) => (
          <QueryState query={bracketsQuery} skeleton={skeleton}>
            {brackets => (
              <QueryState query={rulesQuery} skeleton={skeleton}>
                {rules => (
                  <ScreenScrollView onRefresh={eventQuery.refetch}>
                    {event.state === 'draft' && (
                      <Banner tone="caution" message={t('draftMessage')} />
                    )}
                    <PrintoutList
                      event={event}
                      games={games}
                      brackets={brackets}
                      rules={rules}
                    />
                    <Text
                      variant="caption"
                      color="foreground-subtle"
                      className="px-2">
                      {t('paperHint')}
                    </Text>
                  </ScreenScrollView>
                )}
              </QueryState>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
