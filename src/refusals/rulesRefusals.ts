import type {RefusalMessages} from './RefusalMessages';

export const rulesRefusals = {} satisfies RefusalMessages;
