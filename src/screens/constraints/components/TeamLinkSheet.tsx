import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Option} from '../../../components/fields/OptionRow';
import SelectField from '../../../components/fields/SelectField';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import SaveButton from './SaveButton';

const MAX_TEAM_COUNT = 8;

interface Props {
  teamOptions: Option<string>[];
  onSave: (teamIds: string[]) => Promise<unknown>;
  onClose: () => void;
}

export default function TeamLinkSheet({
  teamOptions,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const mutation = useMutation({mutationFn: onSave, onSuccess: onClose});
  const [selections, setSelections] = useState<(string | undefined)[]>([
    undefined,
    undefined,
  ]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const teamIds = [...new Set(selections)].filter(
    teamId => teamId !== undefined,
  );
  const isValid = teamIds.length >= 2;

  function saveLink(): void {
    setIsSubmitted(true);
    if (isValid) {
      mutation.mutate(teamIds);
    }
  }

  return (
    <Sheet
      isOpen
      title={t('constraints.links.add')}
      subtitle={t('constraints.links.note')}
      hasUnsavedChanges={teamIds.length > 0}
      onClose={onClose}>
      {selections.map((selection, index) => (
        <SelectField
          key={index}
          label={t('constraints.links.team', {number: index + 1})}
          options={teamOptions}
          value={selection}
          error={
            isSubmitted && !isValid && index === selections.length - 1
              ? t('constraints.links.error')
              : undefined
          }
          onChange={teamId =>
            setSelections(
              selections.map((other, otherIndex) =>
                otherIndex === index ? teamId : other,
              ),
            )
          }
        />
      ))}
      {selections.length < MAX_TEAM_COUNT && (
        <Button
          label={t('constraints.links.addTeam')}
          variant="tonal"
          size="small"
          onPress={() => setSelections([...selections, undefined])}
        />
      )}
      <SaveButton mutation={mutation} onPress={saveLink} />
    </Sheet>
  );
}
