import type {EventDefinition, TierDefinition} from './createEvent';

const GOLD_AND_SILVER: TierDefinition[] = [
  {name: 'Gold', poolRanks: [1, 2]},
  {name: 'Silver', poolRanks: [3, 4]},
];

/** Pool play was yesterday and the brackets are today. */
export const BRACKET_DAY_EVENT: EventDefinition = {
  name: 'Lakeside Slam',
  startDayOffset: -1,
  dayCount: 2,
  fieldCount: 6,
  presetId: 'usssa_baseball',
  divisions: [
    {
      name: '10U',
      gameMinutes: 75,
      pools: [
        ['Sand Cranes', 'West Wind', 'Mud Cats'],
        ['Thunder', 'Mavericks', 'Armadillos'],
      ],
      tiers: [{name: 'Championship', poolRanks: [1, 2, 3]}],
    },
    {
      name: '12U',
      pools: [
        ['River Hawks', 'Blue Sox', 'Prairie Fire', 'North Stars'],
        ['Valley Heat', 'Lake Storm', 'Iron Owls', 'Red Foxes'],
      ],
      tiers: GOLD_AND_SILVER,
    },
    {
      name: '14U',
      pools: [
        ['Twin Rivers', 'Metro Magic', 'Águilas', 'Copperheads'],
        ['Bandits', 'Stampede', 'Night Herons', 'Cedar Park Outlaws'],
      ],
      tiers: GOLD_AND_SILVER,
    },
  ],
};

/** Pool play is today. */
export const POOL_DAY_EVENT: EventDefinition = {
  name: 'Bluebonnet Fastpitch Classic',
  dayCount: 2,
  venueName: 'Bluebonnet Softball Complex',
  city: 'Waco, TX',
  fieldCount: 4,
  presetId: 'usssa_fastpitch',
  divisions: [
    {
      name: '12U',
      sport: 'softball',
      gameMinutes: 75,
      pools: [
        ['Wildfire', 'Comets', 'Lady Rattlers', 'Velocity'],
        ['Blaze', 'Riptide', 'Vipers', 'Diamond Dust'],
      ],
      tiers: GOLD_AND_SILVER,
    },
    {
      name: '14U',
      sport: 'softball',
      gameMinutes: 75,
      pools: [['Firecrackers', 'Aftershock', 'Sirens', 'Twisters']],
      tiers: [{name: 'Championship', poolRanks: [1, 2, 3, 4]}],
    },
  ],
};

export const UPCOMING_EVENT: EventDefinition = {
  name: 'Gulf Coast Showdown',
  startDayOffset: 7,
  dayCount: 2,
  venueName: 'Seawall Ballparks',
  city: 'Galveston, TX',
  fieldCount: 3,
  presetId: 'triple_crown_fastpitch',
  divisions: [
    {
      name: '16U',
      sport: 'softball',
      pools: [
        ['Pelicans', 'Stingrays', 'Breakers'],
        ['Hurricanes', 'Sandpipers', 'Marlins'],
      ],
      tiers: [
        {
          name: 'Championship',
          poolRanks: [1, 2, 3],
          format: {kind: 'double_elimination'},
        },
      ],
    },
  ],
};

export const PAST_EVENT: EventDefinition = {
  name: 'Hill Country Classic',
  startDayOffset: -14,
  dayCount: 2,
  venueName: 'Live Oak Fields',
  city: 'San Marcos, TX',
  presetId: 'little_league_baseball',
  divisions: [
    {
      name: '11U',
      pools: [
        ['Roadrunners', 'Bobcats', 'Scorpions', 'Rough Riders'],
        ['Javelinas', 'Longhorns', 'Coyotes', 'Wranglers'],
      ],
      tiers: GOLD_AND_SILVER,
    },
  ],
};

export const DRAFT_EVENT: EventDefinition = {
  name: 'Capital City Invitational',
  startDayOffset: 28,
  dayCount: 2,
  city: 'Austin, TX',
  divisions: [
    {
      name: '13U',
      pools: [
        ['Senators', 'Grackles', 'Bats', 'Steam'],
        ['Rangers', 'Dukes', 'Hornets'],
      ],
    },
  ],
  lastStep: 'teams',
};

/** Teams for `DRAFT_EVENT`. The last row has no team name. */
export const DEMO_IMPORT_TEXT = `Otters, North Club, Austin, 13U
Wolves, Lakeside, Waco, 13U
, Eastside, Temple, 13U`;
