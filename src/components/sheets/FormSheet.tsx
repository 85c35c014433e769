import type {ReactElement, ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBlockUnload} from '../../hooks/ui/useBlockUnload';
import {useSheetDismissal} from '../../hooks/ui/useSheetDismissal';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Sheet from './Sheet';

interface Props<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  control: Control<Values, unknown, Output>;
  saveLabel?: string;
  isSaving: boolean;
  /** Replaces the form's root error. */
  error?: string;
  deleteAction?: {label: string; onPress: () => void};
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form's fields, root error and buttons. It is open while mounted. */
export default function FormSheet<Values extends FieldValues, Output>({
  control,
  saveLabel,
  isSaving,
  error,
  deleteAction,
  onSave,
  children,
  ...sheetProps
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {dirtyFields, errors} = useFormState({control});
  const errorMessage = error ?? errors.root?.message;
  const hasUnsavedChanges = Object.keys(dirtyFields).length > 0;
  const dismissal = useSheetDismissal();
  useBlockUnload(hasUnsavedChanges);
  return (
    <Sheet
      isOpen
      hasUnsavedChanges={hasUnsavedChanges}
      dismissal={dismissal}
      {...sheetProps}>
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={saveLabel ?? t('actions.save')}
        isLoading={isSaving}
        onPress={onSave}
        className="mt-2"
      />
      {deleteAction && (
        <Button
          variant="dangerTonal"
          label={deleteAction.label}
          onPress={() => dismissal.runAfterDismissal(deleteAction.onPress)}
        />
      )}
    </Sheet>
  );
}
