import type {
  Catalogue,
  Citation,
  RulesSheet,
  RulesView,
  TiebreakerRules,
  TiebreakerSet,
} from '../../src/services/generated/api';

export const CITATION: Citation = {
  edition: '2026',
  ruleNumber: 'Rule 4.11',
  url: 'https://rules.example/2026',
  isRestatement: false,
  scope: 'body_wide',
};

const TIEBREAKER_SET: TiebreakerSet = {
  id: 'example_set',
  body: 'Example Softball',
  sport: 'softball',
  procedure: {
    primaryOrder: {kind: 'win_percentage'},
    steps: [
      {criterion: 'head_to_head'},
      {criterion: 'runs_allowed'},
      {criterion: 'coin_flip'},
    ],
    separation: 'best_team',
    afterSeparation: 'restart',
  },
  sources: {
    primaryOrder: 'default',
    steps: 'rule',
    separation: 'default',
    afterSeparation: 'default',
    unstatedStepOptions: [],
  },
  citation: CITATION,
};

export const TIEBREAKER_RULES: TiebreakerRules = {
  procedure: TIEBREAKER_SET.procedure,
  sources: TIEBREAKER_SET.sources,
  set: TIEBREAKER_SET,
};

export const CATALOGUE: Catalogue = {
  presets: [
    {
      id: 'example_softball',
      body: 'Example Softball',
      sport: 'softball',
      values: [],
    },
    {
      id: 'quebec_softball',
      body: 'Québec Fastpitch',
      sport: 'softball',
      values: [],
    },
    {
      id: 'example_baseball',
      body: 'Example Baseball',
      sport: 'baseball',
      values: [],
    },
  ],
  tiebreakerSets: [
    TIEBREAKER_SET,
    {...TIEBREAKER_SET, id: 'quebec_set', body: 'Québec Fastpitch'},
  ],
};

/** Returns rules in which innings are a cited rule and the run rule is a default. */
export function createRulesView(
  overrides: Partial<RulesSheet> = {},
): RulesView {
  const sheet: RulesSheet = {
    divisionId: null,
    preset: {
      id: 'example_softball',
      body: 'Example Softball',
      sport: 'softball',
      isInherited: false,
    },
    entries: [
      {
        key: 'innings',
        values: [
          {
            key: 'innings',
            value: 6,
            maxAge: 12,
            source: 'rule',
            citation: {
              ...CITATION,
              ruleNumber: 'Rule 7.03',
              isRestatement: true,
            },
          },
        ],
        originalValues: null,
      },
      {
        key: 'run_rule',
        values: [
          {
            key: 'run_rule',
            value: [{runLead: 10, afterInning: 4}],
            source: 'default',
          },
        ],
        originalValues: null,
      },
    ],
    gameLength: {minutes: 90, source: 'default'},
    tiebreakers: TIEBREAKER_RULES,
    originalTiebreakers: null,
    ...overrides,
  };
  return {
    revision: 1,
    event: sheet,
    divisions: [{...sheet, divisionId: 'division-1'}],
    newDivisionGameLengths: [],
  };
}
