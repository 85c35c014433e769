import type {EventDefinition} from '../../dev/demo/createEvent';

export const LONG_TEAM_NAME = 'Northwest Hill Country Lady Thunderbirds';

/** Three divisions on four fields for two days, without games. */
export const WEEKEND_DRAFT: EventDefinition = {
  startDayOffset: 7,
  dayCount: 2,
  fieldCount: 4,
  lastStep: 'teams',
  divisions: [
    {
      name: '10U',
      gameMinutes: 75,
      pools: [[LONG_TEAM_NAME, 'Sand Cranes', 'West Wind', 'Red Foxes']],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
    {
      name: '12U',
      pools: [
        ['River Hawks', 'Blue Sox', 'Prairie Fire', 'North Stars'],
        ['Lake Storm', 'Valley Heat', 'Iron Owls'],
      ],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
    {
      name: '14U',
      pools: [
        ['Twin Rivers', 'Metro Magic', 'Copper Kings'],
        ['Gulf Gulls', 'Cedar Cats', 'Dust Devils'],
      ],
    },
  ],
};
