import {getStackFromPath} from '../../src/navigation/paths';

test.each([
  ['/', ['Search']],
  ['/e/K7M4QX/standings', ['Search', 'EventHome']],
  ['/e/K7M4QX/?utm_source=poster', ['Search', 'EventHome']],
  ['/e/K7M4QX/teams/1', ['Search', 'EventHome', 'Team']],
  ['/manage/new', ['Search', 'MyEvents', 'EventCreate']],
  [
    '/manage/1/games/new',
    ['Search', 'MyEvents', 'EventDashboard', 'GameCreate'],
  ],
  ['/unknown/path', ['Search', 'NotFound']],
])('%s opens with its ancestors', (path, expectedNames) => {
  expect(getStackFromPath(path).routes.map(route => route.name)).toEqual(
    expectedNames,
  );
});
