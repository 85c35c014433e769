import type {ProblemCode, ProblemWithCode} from '../services/ApiError';
import type {EventLookup} from '../utils/eventLookup';

/** Maps problem codes to sentences in the user's words. */
export type RefusalMessages = {
  [Code in ProblemCode]?: (
    problem: ProblemWithCode<Code>,
    lookup: EventLookup,
  ) => string;
};
