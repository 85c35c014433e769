import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SwitchField from '../../../components/fields/SwitchField';
import StepperRow from '../../../components/fields/StepperRow';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import type {TiebreakerStep} from '../../../services/generated/api';
import {CRITERION_KINDS, INITIAL_RUN_CAP} from '../../../utils/rules/criteria';
import {formatCriterion} from '../../../utils/rules/formatTiebreakers';
import StepOptionField from './StepOptionField';

const MAX_RUN_CAP = 99;
const MAX_DROPPED_GAME_COUNT = 3;

// The first value of each list is the default.
const MULTI_TEAM_RULES = [
  'skip',
  'defeated_all_tied_teams',
  'tied_group_record',
] as const;
const AGGREGATIONS = ['total', 'per_game_average'] as const;
const GAME_SCOPES = [
  'all_pool_games',
  'among_tied_teams',
  'last_pool_game',
] as const;
const INNING_BASES = ['outs', 'whole_innings', 'regulation'] as const;

interface Props {
  step: TiebreakerStep;
  onChange: (step: TiebreakerStep) => void;
  onRemove: () => void;
  onClose: () => void;
}

export default function StepOptionsSheet({
  step,
  onChange,
  onRemove,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['rules', 'common']);
  const {criterion, runCap} = step;
  const kind = CRITERION_KINDS[criterion];

  return (
    <Sheet
      isOpen
      title={formatCriterion(criterion)}
      subtitle={kind === 'externalData' ? t('editor.needsRuling') : undefined}
      onClose={onClose}>
      {kind === 'headToHead' && (
        <StepOptionField
          label={t('tiebreakers.multiTeamRule.label')}
          values={MULTI_TEAM_RULES}
          formatValue={value => t(`tiebreakers.multiTeamRule.${value}`)}
          value={step.multiTeamRule}
          onChange={multiTeamRule => onChange({...step, multiTeamRule})}
        />
      )}
      {(kind === 'runs' || kind === 'perInning') && (
        <StepOptionField
          label={t('tiebreakers.gameScope.label')}
          values={GAME_SCOPES}
          formatValue={value => t(`tiebreakers.gameScope.${value}`)}
          value={step.gameScope}
          onChange={gameScope => onChange({...step, gameScope})}
        />
      )}
      {kind === 'perInning' && (
        <StepOptionField
          label={t('tiebreakers.inningBasis.label')}
          values={INNING_BASES}
          formatValue={value => t(`tiebreakers.inningBasis.${value}`)}
          value={step.inningBasis}
          onChange={inningBasis => onChange({...step, inningBasis})}
        />
      )}
      {kind === 'runs' && (
        <>
          <StepOptionField
            label={t('tiebreakers.aggregation.label')}
            values={AGGREGATIONS}
            formatValue={value => t(`tiebreakers.aggregation.${value}`)}
            value={step.aggregation}
            onChange={aggregation => onChange({...step, aggregation})}
          />
          <StepperRow
            label={t('editor.droppedGameCount')}
            value={step.droppedGameCount ?? 0}
            minimum={0}
            maximum={MAX_DROPPED_GAME_COUNT}
            onChange={count =>
              onChange({...step, droppedGameCount: count || undefined})
            }
          />
        </>
      )}
      {(criterion === 'runs_allowed' || criterion === 'runs_scored') && (
        <SwitchField
          label={t('editor.hasRunCap')}
          value={Boolean(runCap)}
          onChange={hasCap =>
            onChange({...step, runCap: hasCap ? INITIAL_RUN_CAP : undefined})
          }
        />
      )}
      {runCap ? (
        <StepperRow
          label={t('editor.runCap')}
          value={runCap}
          minimum={1}
          maximum={MAX_RUN_CAP}
          onChange={cap => onChange({...step, runCap: cap})}
        />
      ) : null}
      <Button
        label={t('common:actions.done')}
        onPress={onClose}
        className="mt-2"
      />
      <Button
        label={t('editor.removeStep')}
        variant="dangerTonal"
        onPress={onRemove}
      />
    </Sheet>
  );
}
