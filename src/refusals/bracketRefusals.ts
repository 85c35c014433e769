import type {RefusalMessages} from './RefusalMessages';

export const bracketRefusals = {} satisfies RefusalMessages;
