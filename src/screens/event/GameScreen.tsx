import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ShareButton from '../../components/events/ShareButton';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import type {ScreenProps} from '../../navigation/types';
import {formatMatchup, formatStage} from '../../utils/gameFormat';
import {isUnfinished} from '../../utils/gameSelectors';
import DirectionsButton from './components/DirectionsButton';
import GameDetails from './components/GameDetails';
import RemovedState from './components/RemovedState';

export default function GameScreen({route}: ScreenProps<'Game'>): ReactElement {
  const {t} = useTranslation('event');
  const {code, gameId} = route.params;
  const eventQuery = useGetEventByCode(code);
  const query = useEventWithGames(eventQuery);
  const names = useEventNames(eventQuery.data?.id);
  const game = query.data?.games.find(({id}) => id === gameId);

  return (
    <Screen
      title={game ? formatStage(game, names) : t('game.title')}
      pageTitle={game && formatMatchup(game, names)}
      subtitle={eventQuery.data?.name}
      headerRight={
        query.data &&
        game && (
          <ShareButton
            title={formatMatchup(game, names)}
            url={`${query.data.event.shareUrl}/games/${gameId}`}
          />
        )
      }>
      <QueryState query={query} skeleton={<HeroSkeleton />}>
        {({event}) => (
          <>
            <ScreenScrollView onRefresh={query.refetch}>
              {game ? (
                <GameDetails event={event} game={game} names={names} />
              ) : (
                <RemovedState title={t('game.notFound')} code={code} />
              )}
            </ScreenScrollView>
            {game && isUnfinished(game) && (
              <ActionBar>
                <DirectionsButton venue={event.venue} />
              </ActionBar>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
