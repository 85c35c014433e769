import fc from 'fast-check';

import {formatInnings, parseInnings} from '../../src/utils/innings';
import {
  createScoreSchema,
  getScoreFormValues,
  stepRuns,
} from '../../src/utils/validation/scoreSchema';
import '../../translations/i18n';

function parseForm(values, options = {}) {
  const schema = createScoreSchema({
    isFinal: true,
    gameKind: 'pool',
    requiresDefensiveOuts: false,
    ...options,
  });
  return schema.safeParse({...getScoreFormValues({}), ...values});
}

function listInvalidFields(values, options?) {
  return (
    parseForm(values, options).error?.issues.map(issue => issue.path[0]) ?? []
  );
}

test.each([
  ['7', 7],
  [' 07 ', 7],
  ['99', 99],
  ['0', 0],
])('parses runs %j as %d', (text, expected) => {
  expect(parseForm({homeRuns: text}).data?.homeRuns).toBe(expected);
});

test.each(['', '100', '-1', '1.5', '1e1', 'five'])('refuses runs %j', text => {
  expect(listInvalidFields({awayRuns: text})).toEqual(['awayRuns']);
});

test.each([
  ['pool', true, []],
  ['bracket', false, []],
  ['bracket', true, ['homeRuns']],
])(
  'a tie in a %s game with isFinal %s has invalid fields %j',
  (gameKind, isFinal, expected) => {
    expect(
      listInvalidFields({homeRuns: '4', awayRuns: '04'}, {gameKind, isFinal}),
    ).toEqual(expected);
  },
);

test('requires innings for a final only', () => {
  const options = {requiresDefensiveOuts: true};
  expect(listInvalidFields({}, options)).toEqual([
    'homeDefensiveOuts',
    'awayDefensiveOuts',
  ]);
  expect(listInvalidFields({}, {...options, isFinal: false})).toEqual([]);
});

test.each([
  ['6', 18],
  ['6.', 18],
  ['6.0', 18],
  ['5.2', 17],
  ['5,1', 16],
  [' 5 2/3 ', 17],
  ['5-1/3', 16],
  ['2/3', 2],
  ['0', 0],
])('parses innings %j as %d outs', (text, expected) => {
  expect(parseInnings(text)).toBe(expected);
});

test.each(['', '.', '5.5', '5.33', '52/3', '-1', '-1/3', 'six'])(
  'refuses innings %j',
  text => {
    expect(parseInnings(text)).toBeNaN();
  },
);

test('parses every formatted out count to the same count', () => {
  fc.assert(
    fc.property(
      fc.nat(99),
      outCount => parseInnings(formatInnings(outCount)) === outCount,
    ),
    {seed: 1},
  );
});

test.each([
  ['0', -1, '0'],
  ['99', 1, '99'],
  ['', 1, '1'],
  ['9', 1, '10'],
])('steps runs %j by %d to %j', (text, step, expected) => {
  expect(stepRuns(text, step)).toBe(expected);
});
