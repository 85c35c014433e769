import type {RefusalMessages} from './RefusalMessages';

export const resultRefusals = {} satisfies RefusalMessages;
