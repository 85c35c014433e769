import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const requestRefusals = {
  network_error: () => t('errors:networkError'),
  connection_required: () => t('errors:connectionRequired'),
  unsent_writes: () => t('errors:unsentWrites'),
  malformed_request: () => t('errors:unexpected'),
  method_not_allowed: () => t('errors:unexpected'),
  internal_error: () => t('errors:unexpected'),
  payload_too_large: () => t('errors:payloadTooLarge'),
  unauthenticated: () => t('errors:unauthenticated'),
  invalid_sign_in_code: () => t('errors:invalidSignInCode'),
  forbidden: () => t('errors:forbidden'),
  invalid_slip: () => t('errors:invalidSlip'),
  rate_limited: ({retryAfterSeconds}) =>
    t('errors:rateLimited', {
      count: Math.max(1, Math.ceil(retryAfterSeconds / 60)),
    }),
  mail_unavailable: () => t('errors:mailUnavailable'),
  service_unavailable: () => t('errors:serviceUnavailable'),
} satisfies RefusalMessages;
