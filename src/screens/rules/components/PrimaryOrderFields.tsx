import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SelectField from '../../../components/fields/SelectField';
import StepperRow from '../../../components/fields/StepperRow';
import Card from '../../../components/ui/Card';
import type {PrimaryOrder} from '../../../services/generated/api';

const KINDS = ['win_percentage', 'wins', 'points'] as const;
const MAX_WIN_POINTS = 10;

interface Props {
  value: PrimaryOrder;
  onChange: (value: PrimaryOrder) => void;
}

export default function PrimaryOrderFields({
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('rules');

  function selectKind(kind: PrimaryOrder['kind']): void {
    if (kind !== value.kind) {
      onChange(kind === 'points' ? {kind, winPoints: 2, tiePoints: 1} : {kind});
    }
  }

  return (
    <>
      <SelectField
        label={t('tiebreakers.primaryOrder.label')}
        options={KINDS.map(kind => ({
          value: kind,
          label: t(`tiebreakers.primaryOrder.${kind}`),
        }))}
        value={value.kind}
        onChange={selectKind}
      />
      {value.kind === 'points' && (
        <Card className="gap-2">
          <StepperRow
            label={t('editor.winPoints')}
            value={value.winPoints}
            minimum={Math.max(1, value.tiePoints)}
            maximum={MAX_WIN_POINTS}
            onChange={winPoints => onChange({...value, winPoints})}
          />
          <StepperRow
            label={t('editor.tiePoints')}
            value={value.tiePoints}
            minimum={0}
            maximum={value.winPoints}
            onChange={tiePoints => onChange({...value, tiePoints})}
          />
        </Card>
      )}
    </>
  );
}
