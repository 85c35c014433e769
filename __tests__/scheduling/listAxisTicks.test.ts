import {listAxisTicks} from '../../src/screens/dryRun/listAxisTicks';

const TIME_ZONE = 'America/Chicago';

test('divides a 12-hour day into four parts', () => {
  const grid = {firstStart: new Date('2027-06-12T13:00Z'), totalMinutes: 720};

  expect(listAxisTicks(grid, TIME_ZONE)).toEqual([
    {label: '8 AM', fraction: 0},
    {label: '11 AM', fraction: 0.25},
    {label: '2 PM', fraction: 0.5},
    {label: '5 PM', fraction: 0.75},
  ]);
});

test('starts at the first whole hour of the day', () => {
  const grid = {firstStart: new Date('2027-06-12T13:30Z'), totalMinutes: 120};

  expect(listAxisTicks(grid, TIME_ZONE)[0]).toEqual({
    label: '9 AM',
    fraction: 0.25,
  });
});
