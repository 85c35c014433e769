import type {
  ComparedTeam,
  Comparison,
  Ranking,
  StandingsRow,
  StandingsView,
} from '../../src/services/generated/api';
import {TIEBREAKER_RULES} from '../rules/rulesFixtures';

const RECORD = {
  wins: 2,
  losses: 1,
  ties: 0,
  runsFor: 17,
  runsAgainst: 9,
  forfeitCount: 0,
};

export function createRow(
  teamId: string,
  rank: number,
  overrides: Partial<StandingsRow> = {},
): StandingsRow {
  return {
    teamId,
    rank,
    isTied: false,
    tiebreaker: null,
    ...RECORD,
    ...overrides,
  };
}

export function createComparedTeam(
  teamId: string,
  rank: number,
  value: number | null = null,
): ComparedTeam {
  return {teamId, rank, value, record: RECORD, outCount: null};
}

function createComparison(overrides: Partial<Comparison>): Comparison {
  return {
    step: {criterion: 'head_to_head'},
    stepIndex: 0,
    firstRank: 1,
    outcome: 'separated',
    teams: [createComparedTeam('hawks', 1), createComparedTeam('owls', 2)],
    games: [],
    assumedInnings: null,
    rulingMethod: null,
    ...overrides,
  };
}

/** Returns the ranking of the teams in the first comparison, with the trace of each. */
export function createRanking(
  ...comparisonOverrides: Partial<Comparison>[]
): Ranking {
  const comparisons = comparisonOverrides.map(createComparison);
  const rowsByTeamId = new Map<string, StandingsRow>();
  comparisons.forEach(({teams, step, outcome}, index) => {
    for (const {teamId, rank} of teams) {
      const earlierIndexes =
        rowsByTeamId.get(teamId)?.tiebreaker?.comparisonIndexes ?? [];
      const tiebreaker = {
        criterion: step.criterion,
        comparisonIndexes: [...earlierIndexes, index],
      };
      rowsByTeamId.set(
        teamId,
        createRow(teamId, rank, {tiebreaker, isTied: outcome !== 'separated'}),
      );
    }
  });
  return {
    rows: [...rowsByTeamId.values()],
    comparisons,
    isComplete: true,
    isProvisional: false,
  };
}

/** Hawks are 1st on runs allowed; Owls then precede Foxes on head-to-head. */
export const THREE_WAY_TIE = createRanking(
  {
    outcome: 'too_many_teams',
    teams: ['hawks', 'owls', 'foxes'].map(teamId =>
      createComparedTeam(teamId, 1),
    ),
  },
  {
    step: {criterion: 'runs_allowed'},
    stepIndex: 1,
    teams: [
      createComparedTeam('hawks', 1, 8),
      createComparedTeam('foxes', 2, 12),
      createComparedTeam('owls', 2, 14),
    ],
  },
  {
    firstRank: 2,
    teams: [
      createComparedTeam('owls', 2, 1),
      createComparedTeam('foxes', 3, 0),
    ],
    games: [
      {
        gameId: 'game-3',
        homeTeamId: 'owls',
        awayTeamId: 'foxes',
        homeRuns: 6,
        awayRuns: 5,
        forfeitedBy: null,
      },
    ],
  },
);

export function createStandingsView(
  ranking: Ranking = THREE_WAY_TIE,
): StandingsView {
  const divisionId = 'division-1';
  return {
    revision: 1,
    pools: [{divisionId, poolId: 'pool-a', ...ranking}],
    crossPoolRankings: [],
    divisions: [{divisionId, tiebreakers: TIEBREAKER_RULES}],
  };
}
