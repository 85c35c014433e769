import {hasSameTarget} from '../../src/writes/hasSameTarget';
import {createTeamWrite, createWrite} from '../support/queuedWrites';

const createConfirmation = gameId =>
  createWrite('confirmScore', {gameId, homeRuns: 5, awayRuns: 3});
const createForfeit = gameId =>
  createWrite('changeResult', {
    gameId,
    change: {kind: 'forfeit', forfeitedBy: 'away'},
  });
const createMove = gameId => createWrite('moveGames', {moves: [{gameId}]});
const createRuleEdit = key =>
  createWrite('setRuleValue', {divisionId: null, value: {key, value: 6}});

test.each([
  [
    'a new team',
    'another name',
    createTeamWrite('Lynx'),
    createTeamWrite('Otters'),
  ],
  [
    'a confirmation',
    'another result',
    createConfirmation('game-1'),
    createForfeit('game-1'),
  ],
  [
    'a move',
    'a postponement',
    createMove('game-1'),
    createWrite('postponeGame', {gameId: 'game-1'}),
  ],
])('%s can be corrected with %s', (_first, _second, refusedWrite, newWrite) => {
  expect(hasSameTarget(refusedWrite, newWrite)).toBe(true);
});

test.each([
  [
    'the result of another game',
    createForfeit('game-1'),
    createForfeit('game-2'),
  ],
  ['the move of another game', createMove('game-1'), createMove('game-2')],
  [
    'the value of another rule',
    createRuleEdit('innings'),
    createRuleEdit('forfeit_runs'),
  ],
  [
    'another scheduling constraint',
    createWrite('updateConstraints', {changes: {fieldClosures: []}}),
    createWrite('updateConstraints', {changes: {maxConsecutiveGames: 3}}),
  ],
  [
    'the ruling on another tie',
    createWrite('recordRuling', {teamIds: ['hawks', 'owls']}),
    createWrite('recordRuling', {teamIds: ['foxes', 'bears']}),
  ],
  [
    'the assignment of the other bracket slot',
    createWrite('assignBracketSlot', {gameId: 'final', side: 'home'}),
    createWrite('assignBracketSlot', {gameId: 'final', side: 'away'}),
  ],
])('%s does not replace a refused write', (_name, refusedWrite, newWrite) => {
  expect(hasSameTarget(refusedWrite, newWrite)).toBe(false);
});
