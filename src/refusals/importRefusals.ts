import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const importRefusals = {
  unclosed_quote: ({lineNumber}) =>
    t('import:refusals.unclosedQuote', {lineNumber}),
  ambiguous_columns: ({ambiguity}) => t(`import:ambiguities.${ambiguity}`),
} satisfies RefusalMessages;
