import {t} from 'i18next';
import type {
  BracketGameView,
  BracketSection,
  Side,
} from '../../services/generated/api';

export interface BracketNode {
  game: BracketGameView;
  roundName: string;
  /** The games of the same tree whose winners play in `game`. */
  feeders: BracketNode[];
}

interface BracketTree {
  /** Undefined in single elimination. */
  title?: string;
  root: BracketNode;
}

function formatRoundName(
  {bracketPosition}: BracketGameView,
  roundsBeforeFinal: number | undefined,
): string {
  const {section = 'winners', round} = bracketPosition ?? {};
  if (section !== 'winners' && section !== 'losers') {
    return t(`brackets:rounds.${section}`);
  }
  switch (roundsBeforeFinal) {
    case 1:
      return t('brackets:rounds.semifinals');
    case 2:
      return t('brackets:rounds.quarterfinals');
    default:
      return t('brackets:rounds.numbered', {round});
  }
}

function isInSection(game: BracketGameView, section: BracketSection): boolean {
  return game.bracketPosition?.section === section;
}

/** Returns the sides of `game` from the upper row to the lower, each beside its source game. */
export function listDrawnSides({homeSlot}: BracketGameView): Side[] {
  return homeSlot.isSwapped ? ['away', 'home'] : ['home', 'away'];
}

/** Arranges a tier's games into the main tree, then the losers' tree or the third-place game. */
export function buildBracketTrees(games: BracketGameView[]): BracketTree[] {
  const gamesById = new Map(games.map(game => [game.id, game]));
  const isDoubleElimination = games.some(game =>
    isInSection(game, 'if_necessary_final'),
  );

  function buildNode(game: BracketGameView, depth: number): BracketNode {
    const feeders = listDrawnSides(game)
      .map(side => game[`${side}Slot`].source)
      .flatMap(
        source =>
          (source.kind === 'winner_of' && gamesById.get(source.gameId)) || [],
      )
      .filter(
        feeder => isInSection(feeder, 'losers') === isInSection(game, 'losers'),
      );
    return {
      game,
      roundName: formatRoundName(game, isDoubleElimination ? undefined : depth),
      feeders: feeders.map(feeder => buildNode(feeder, depth + 1)),
    };
  }

  function buildTree(section: BracketSection, title?: string): BracketTree[] {
    const lastGame = games.findLast(game => isInSection(game, section));
    return lastGame ? [{title, root: buildNode(lastGame, 0)}] : [];
  }

  return isDoubleElimination
    ? [
        ...buildTree('if_necessary_final', t('brackets:sections.winners')),
        ...buildTree('losers', t('brackets:sections.losers')),
      ]
    : [...buildTree('final'), ...buildTree('third_place')];
}

export interface BracketRound {
  name: string;
  nodes: BracketNode[];
}

/** Returns the columns that lead to `nodes`, first round first. */
export function listRounds(nodes: BracketNode[]): BracketRound[] {
  const [first] = nodes;
  return first
    ? [
        ...listRounds(nodes.flatMap(node => node.feeders)),
        {name: first.roundName, nodes},
      ]
    : [];
}

/** Returns the last `roundCount` rounds of the tree below `node`. */
export function keepLastRounds(
  node: BracketNode,
  roundCount: number,
): BracketNode {
  return {
    ...node,
    feeders:
      roundCount > 1
        ? node.feeders.map(feeder => keepLastRounds(feeder, roundCount - 1))
        : [],
  };
}
