import type {RefusalMessages} from './RefusalMessages';

export const setupRefusals = {} satisfies RefusalMessages;
