import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import type {RuleValue} from '../../../services/generated/api';

export interface RuleSheetProps {
  title: string;
  subtitle: string;
  isSaving: boolean;
  onSave: (value: RuleValue) => void;
  onClose: () => void;
}

interface Props extends Omit<RuleSheetProps, 'onSave'>, PropsWithChildren {
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
}

export default function RuleFormSheet({
  isSaving,
  onSubmit,
  children,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet isOpen {...sheetProps}>
      {children}
      <Button
        label={t('actions.save')}
        isLoading={isSaving}
        onPress={onSubmit}
      />
    </Sheet>
  );
}
