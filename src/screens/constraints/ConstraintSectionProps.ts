import type {
  EventView,
  SchedulingConstraints,
} from '../../services/generated/api';

export interface ConstraintSectionProps {
  event: EventView;
  constraints: SchedulingConstraints;
  /** Saves `changes` and shows a refusal in a toast. */
  onChange: (changes: Partial<SchedulingConstraints>) => void;
  /** Saves `changes` and rejects with a refusal, for a sheet to show. */
  onSave: (changes: Partial<SchedulingConstraints>) => Promise<unknown>;
}
