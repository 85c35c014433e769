import {listTeamOptions} from '../../src/screens/constraints/constraintOptions';
import {createEventView, createTeam} from '../support/fixtures';

test('listTeamOptions omits a withdrawn team', () => {
  const teams = [createTeam('Hawks'), createTeam('Owls', {isWithdrawn: true})];

  expect(listTeamOptions(createEventView({teams}))).toEqual([
    {value: 'hawks', label: 'Hawks (12U)'},
  ]);
});
