import type {
  BracketGameView,
  SlotSource,
  Team,
} from '../../services/generated/api';
import {includesTeam, isUnfinished} from '../../utils/gameSelectors';

type BracketPathStep = {game: BracketGameView} & (
  | {condition: 'win' | 'nextWin' | 'loss'}
  | {condition: 'poolRank'; rank: number}
);

function listUnfilledSources(game: BracketGameView): SlotSource[] {
  return (['home', 'away'] as const)
    .filter(side => game[`${side}TeamId`] === null)
    .map(side => game[`${side}Slot`].source);
}

/** Ignores an if-necessary final, which both results of the first final feed. */
function findDependentGame(
  games: BracketGameView[],
  gameId: string,
  kind: 'winner_of' | 'loser_of',
): BracketGameView | undefined {
  return games.find(
    game =>
      game.bracketPosition?.section !== 'if_necessary_final' &&
      listUnfilledSources(game).some(
        source => source.kind === kind && source.gameId === gameId,
      ),
  );
}

function listWinSteps(
  games: BracketGameView[],
  gameId: string,
  condition: 'win' | 'nextWin',
): BracketPathStep[] {
  const game = findDependentGame(games, gameId, 'winner_of');
  return game
    ? [{condition, game}, ...listWinSteps(games, game.id, 'nextWin')]
    : [];
}

function listPoolRankSteps(
  games: BracketGameView[],
  poolId: string | null,
): BracketPathStep[] {
  return games
    .flatMap(game =>
      listUnfilledSources(game).flatMap(source =>
        source.kind === 'pool_rank' && source.poolId === poolId
          ? {condition: 'poolRank' as const, rank: source.rank, game}
          : [],
      ),
    )
    .sort((first, second) => first.rank - second.rank);
}

/** Lists the games that follow the team's current bracket game or, before it has one, each rank of its pool. */
export function listBracketPath(
  divisionGames: BracketGameView[],
  team: Team,
): BracketPathStep[] {
  const games = divisionGames.filter(isUnfinished);
  const currentGame = games.find(game => includesTeam(game, team.id));
  if (!currentGame) {
    const isSeeded = divisionGames.some(game => includesTeam(game, team.id));
    return isSeeded ? [] : listPoolRankSteps(games, team.poolId ?? null);
  }
  const winSteps = listWinSteps(games, currentGame.id, 'win');
  const lossGame = findDependentGame(games, currentGame.id, 'loser_of');
  return lossGame
    ? [...winSteps, {condition: 'loss', game: lossGame}]
    : winSteps;
}
