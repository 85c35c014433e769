import type {EventWithGames} from '../../hooks/events/useEventWithGames';

export interface DashboardProps extends EventWithGames {
  /** Undefined without a preset, and until the event's rules have loaded. */
  presetName: string | undefined;
  onRefresh: () => Promise<void>;
}
