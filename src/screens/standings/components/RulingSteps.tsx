import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import ListRow from '../../../components/ui/ListRow';
import StepNumber from '../../../components/ui/StepNumber';
import {useRecordRulings} from '../../../hooks/standings/useRecordRulings';
import type {Criterion} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {CRITERION_KINDS} from '../../../utils/rules/criteria';
import {formatCriterion} from '../../../utils/rules/formatTiebreakers';
import {createSkipRulings, type Tie} from '../ties';
import RandomDrawSheet from './RandomDrawSheet';
import RulingOrderSheet from './RulingOrderSheet';

interface Props {
  eventId: string;
  tie: Tie;
  names: EventNames;
  isReadOnly: boolean;
}

/** The ruling steps of a tie. Deciding one skips those before it. */
export default function RulingSteps({
  eventId,
  tie,
  names,
  isReadOnly,
}: Props): ReactElement {
  const {t} = useTranslation('rulings');
  const {divisionId, steps, decidingStep} = tie;
  const [editedCriterion, setEditedCriterion] = useState<Criterion>();
  const [isConfirmingDraw, setIsConfirmingDraw] = useState(false);
  const recordRulings = useRecordRulings(eventId);
  const finalStep = steps.find(
    ({criterion}) => CRITERION_KINDS[criterion] === 'final',
  );
  const isPending =
    !isReadOnly && !decidingStep && steps.some(({method}) => !method);

  function saveOrder(criterion: Criterion, teamIds: string[]): void {
    setEditedCriterion(undefined);
    recordRulings.mutate([
      ...createSkipRulings(
        tie,
        steps.findIndex(step => step.criterion === criterion),
      ),
      {divisionId, criterion, teamIds, method: 'recorded'},
    ]);
  }

  return (
    <>
      <Card variant="inset" hasPadding={false} className="px-3.5 py-0.5">
        {steps.map(({criterion, method}, index) => (
          <ListRow
            key={criterion}
            title={formatCriterion(criterion)}
            subtitle={
              method
                ? t(`methods.${method}`)
                : t(isReadOnly ? 'undecided' : 'enterOrder')
            }
            leading={
              steps.length > 1 && (
                <StepNumber
                  value={index + 1}
                  isActive={criterion === decidingStep?.criterion}
                />
              )
            }
            onPress={
              isReadOnly || method === 'random_draw'
                ? undefined
                : () => setEditedCriterion(criterion)
            }
          />
        ))}
      </Card>
      {isPending && finalStep && (
        <Button
          label={t('draw')}
          size="small"
          className="mt-1"
          onPress={() => setIsConfirmingDraw(true)}
        />
      )}
      {isPending && !finalStep && (
        <Button
          label={t('skip')}
          variant="secondary"
          size="small"
          className="mt-1"
          onPress={() =>
            recordRulings.mutate(createSkipRulings(tie, steps.length))
          }
        />
      )}
      {editedCriterion && (
        <RulingOrderSheet
          tie={tie}
          criterion={editedCriterion}
          names={names}
          onSave={teamIds => saveOrder(editedCriterion, teamIds)}
          onClose={() => setEditedCriterion(undefined)}
        />
      )}
      {isConfirmingDraw && finalStep && (
        <RandomDrawSheet
          eventId={eventId}
          tie={tie}
          criterion={finalStep.criterion}
          onClose={() => setIsConfirmingDraw(false)}
        />
      )}
    </>
  );
}
