import {t} from 'i18next';

import type {
  SchedulingConstraints,
  UpdateConstraintsRequest,
} from '../../services/generated/api';
import type {Changes} from '../../utils/findChanges';
import {defineWrite} from '../defineWrite';

export const schedulingWrites = {
  updateConstraints: defineWrite<Changes<SchedulingConstraints>>({
    createRequest: ({changes, previous}, eventId) => ({
      method: 'PATCH',
      url: `/events/${eventId}/constraints`,
      data: {...changes, previous} satisfies UpdateConstraintsRequest,
    }),
    describe: () => t('scheduling:constraints.write'),
    overlays: {
      constraints: (view, {changes}) => ({
        ...view,
        constraints: {...view.constraints, ...changes},
      }),
    },
    getEditRoute: (_input, eventId) => ({
      name: 'SchedulingConstraints',
      params: {eventId},
    }),
    listTargetKeys: ({changes}) =>
      Object.keys(changes).map(name => `constraints/${name}`),
  }),
};
