import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findCurrentGame, findInitialGame, type SlipGame} from '../slipGames';
import OtherGameCard from './OtherGameCard';
import SelectedGameCard from './SelectedGameCard';

interface Props {
  games: SlipGame[];
}

/** The selected game, then the field's other games. */
export default function SlipGameList({games}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const listRef = useRef<HTMLDivElement>(null);
  // Until the umpire touches a game, the selection follows the schedule.
  const [selectedGameId, setSelectedGameId] = useState<string>();
  const selectedGame =
    games.find(game => game.id === selectedGameId) ?? findInitialGame(games);
  const otherGames = games.filter(game => game !== selectedGame);
  const nextGame = findCurrentGame(otherGames);
  const sections = [
    {
      title: t('otherGames'),
      sectionGames: otherGames.filter(game => game.isToday),
    },
    {
      title: t('earlierGames'),
      sectionGames: otherGames.filter(game => !game.isToday),
    },
  ].filter(({sectionGames}) => sectionGames.length > 0);

  function openGame(game: SlipGame): void {
    setSelectedGameId(game.id);
    listRef.current?.scrollIntoView();
    listRef.current?.focus({preventScroll: true});
  }

  return (
    <div
      ref={listRef}
      tabIndex={-1}
      className="flex scroll-mt-28 flex-col gap-3">
      {selectedGame && (
        <SelectedGameCard
          key={selectedGame.id}
          game={selectedGame}
          onInteraction={() => setSelectedGameId(selectedGame.id)}
          onOpenNextGame={nextGame && (() => openGame(nextGame))}
        />
      )}
      {sections.map(({title, sectionGames}) => (
        <section key={title} className="flex flex-col gap-3">
          <h2 className="pt-1.5 font-semibold text-headline">{title}</h2>
          {sortOpenGamesFirst(sectionGames).map(game => (
            <OtherGameCard
              key={game.id}
              game={game}
              isNext={game === nextGame && game.isToday}
              onOpen={() => openGame(game)}
            />
          ))}
        </section>
      ))}
    </div>
  );
}

function sortOpenGamesFirst(games: SlipGame[]): SlipGame[] {
  const isClosed = ({status}: SlipGame): boolean =>
    status === 'final' || status === 'cancelled';
  return [...games.filter(game => !isClosed(game)), ...games.filter(isClosed)];
}
