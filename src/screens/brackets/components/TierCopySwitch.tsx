import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import SwitchField from '../../../components/fields/SwitchField';
import type {EventView} from '../../../services/generated/api';
import {listTierCopyDivisions} from '../../../utils/brackets/listTierCopyDivisions';
import {formatList} from '../../../utils/formatList';
import type {TierFormControl} from '../../../utils/validation/tierSchema';

interface Props {
  control: TierFormControl;
  event: EventView;
  divisionId: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Renders nothing when no other division can take a copy of the form's tier. */
export default function TierCopySwitch({
  control,
  event,
  divisionId,
  ...switchProps
}: Props): ReactElement | null {
  const {t} = useTranslation('tiers', {keyPrefix: 'editor'});
  const [name, seeding] = useWatch({control, name: ['name', 'seeding']});
  const divisions = listTierCopyDivisions(event, divisionId, {name, seeding});

  return divisions.length > 0 ? (
    <SwitchField
      label={t('allDivisions')}
      hint={t('allDivisionsHint', {
        divisions: formatList(divisions.map(division => division.name)),
      })}
      {...switchProps}
    />
  ) : null;
}
