import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const schedulingRefusals = {
  stale_plan: () => t('scheduling:refusals.stalePlan'),
} satisfies RefusalMessages;
