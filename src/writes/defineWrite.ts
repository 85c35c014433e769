import type {RootStackParamList} from '../navigation/types';
import type {WriteRequest} from '../services/apiClient';
import type {EventViewName, EventViews} from '../services/eventViewService';
import type {EventLookup} from '../utils/eventLookup';

export type EditRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** One type of director write. `Input` is stored on the device, so it must be serializable as JSON. */
export interface WriteDefinition<Input> {
  createRequest: (input: Input, eventId: string) => WriteRequest;
  /** Returns the write in the director's words. It is called once, before the write is queued. */
  describe: (input: Input, lookup: EventLookup) => string;
  /**
   * Shows the unsent write in cached views. An overlay must be idempotent, because a view can
   * already contain the write, and must keep the identity of the items that it does not change.
   */
  overlays?: {
    [Name in EventViewName]?: (
      view: EventViews[Name],
      input: Input,
    ) => EventViews[Name];
  };
  /** Returns the screen on which the director can correct the write after a refusal. */
  getEditRoute: (input: Input, eventId: string) => EditRoute;
  /**
   * Returns a key for each value that the write sets. A correction replaces a refused write with
   * which it shares a key. The default is one key, made of the write's type and URL.
   */
  listTargetKeys?: (input: Input) => string[];
}

export function defineWrite<Input>(
  definition: WriteDefinition<Input>,
): WriteDefinition<Input> {
  return definition;
}
