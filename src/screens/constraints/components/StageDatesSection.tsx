import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import {formatDate} from '../../../utils/dateFormat';
import {joinDetails} from '../../../utils/joinDetails';
import {listDateOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import MultiSelectSheet from './MultiSelectSheet';

const STAGE_KEYS = ['poolDates', 'bracketDates'] as const;

export default function StageDatesSection({
  event,
  constraints,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const {t} = useTranslation('scheduling');
  const refusedChanges = useRefusedInput('updateConstraints')?.changes;
  const [openKey, setOpenKey] = useState(
    STAGE_KEYS.find(key => refusedChanges?.[key]),
  );
  return (
    <>
      <SectionHeader title={t('constraints.days.title')} />
      <ListCard>
        {STAGE_KEYS.map(key => (
          <ListRow
            key={key}
            title={t(`constraints.days.${key}`)}
            value={
              joinDetails(
                ...constraints[key].map(date => formatDate(date, 'shortDay')),
              ) || t('constraints.days.automatic')
            }
            onPress={() => setOpenKey(key)}
          />
        ))}
      </ListCard>
      {openKey && (
        <MultiSelectSheet
          title={t(`constraints.days.${openKey}`)}
          subtitle={t('constraints.days.hint')}
          options={listDateOptions(event)}
          initialValues={refusedChanges?.[openKey] ?? constraints[openKey]}
          onSave={dates => onSave({[openKey]: dates})}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
