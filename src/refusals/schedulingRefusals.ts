import type {RefusalMessages} from './RefusalMessages';

export const schedulingRefusals = {} satisfies RefusalMessages;
