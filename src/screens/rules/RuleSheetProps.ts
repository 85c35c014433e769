import type {RuleValue} from '../../services/generated/api';

export interface RuleSheetProps {
  title: string;
  subtitle: string;
  isSaving: boolean;
  /** The message of a refused save. */
  error: string | undefined;
  onSave: (value: RuleValue) => void;
  onClose: () => void;
}
