import type {EventDefinition} from '../../dev/demo/createEvent';

export const LONG_NAME_EVENT: EventDefinition = {
  name: 'Greater Williamson County Memorial Day Invitational',
  venueName: 'Williamson County Southwest Regional Sports Complex',
  startDayOffset: 1,
  divisions: [
    {
      name: '12U Open Select',
      pools: [
        [
          'Northwest Travis County Thunderbirds Red',
          'Dripping Springs Lady Rattlers Fastpitch',
        ],
      ],
      tiers: [{name: 'Championship', poolRanks: [1, 2]}],
    },
  ],
};
