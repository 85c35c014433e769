import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const inputRefusals = {
  not_found: problem =>
    'resource' in problem
      ? t(`errors:missingResource.${problem.resource}`)
      : t('errors:notFound'),
  blank_value: () => t('errors:blankValue'),
  text_too_long: ({maximum, actual}) =>
    t('errors:textTooLong', {maximum, actual}),
  out_of_range: ({minimum, maximum}) =>
    t('errors:outOfRange', {minimum, maximum}),
  invalid_value: () => t('errors:invalidValue'),
  duplicate_name: ({name}) => t('errors:duplicateName', {name}),
  duplicate_id: () => t('errors:duplicateId'),
  limit_exceeded: ({limit, maximum, actual}) =>
    t(`errors:limitExceeded.${limit}`, {maximum, actual}),
} satisfies RefusalMessages;
