import {t} from 'i18next';

import type {
  Criterion,
  TiebreakerRules,
  TiebreakerStep,
  ValueSource,
} from '../../services/generated/api';
import {formatList} from '../formatList';
import {joinDetails} from '../joinDetails';
import {CRITERION_KINDS} from './criteria';

export interface StepText {
  name: string;
  options: string;
  /** Names the options that the source leaves unstated; empty if there are none. */
  unstatedOptions: string;
}

export interface ProcedureOptionText {
  label: string;
  value: string;
  source: ValueSource;
}

export function formatCriterion(criterion: Criterion): string {
  return t(`rules:criteria.${criterion}`);
}

/** Returns text such as "Average per game · Max 8 a game", or an empty string. */
export function formatStepOptions(step: TiebreakerStep): string {
  const {criterion, aggregation, runCap, gameScope, droppedGameCount} = step;
  const kind = CRITERION_KINDS[criterion];
  const multiTeamRule = step.multiTeamRule ?? 'skip';
  return joinDetails(
    criterion === 'team_quality_balance' &&
      t('rules:tiebreakers.qualityBalance'),
    kind === 'headToHead' &&
      t(`rules:tiebreakers.multiTeamRule.${multiTeamRule}`),
    aggregation && t(`rules:tiebreakers.aggregation.${aggregation}`),
    runCap ? t('rules:tiebreakers.runCap', {runCap}) : '',
    gameScope && t(`rules:tiebreakers.gameScope.${gameScope}`),
    droppedGameCount
      ? t('rules:tiebreakers.droppedGames', {count: droppedGameCount})
      : '',
    step.inningBasis && t(`rules:tiebreakers.inningBasis.${step.inningBasis}`),
  );
}

export function formatSteps({procedure, sources}: TiebreakerRules): StepText[] {
  return procedure.steps.map((step, index) => {
    const options = sources.unstatedStepOptions
      .filter(({stepIndex}) => stepIndex === index)
      .map(({option}) => t(`rules:tiebreakers.unstatedOptions.${option}`));
    return {
      name: formatCriterion(step.criterion),
      options: formatStepOptions(step),
      unstatedOptions:
        options.length > 0
          ? t('rules:tiebreakers.unstated', {options: formatList(options)})
          : '',
    };
  });
}

export function formatProcedureOptions({
  procedure,
  sources,
}: TiebreakerRules): ProcedureOptionText[] {
  const {primaryOrder, separation, afterSeparation} = procedure;
  return [
    {
      label: t('rules:tiebreakers.primaryOrder.label'),
      value:
        primaryOrder.kind === 'points'
          ? t('rules:tiebreakers.primaryOrder.pointValues', primaryOrder)
          : t(`rules:tiebreakers.primaryOrder.${primaryOrder.kind}`),
      source: sources.primaryOrder,
    },
    {
      label: t('rules:tiebreakers.separation.label'),
      value: t(`rules:tiebreakers.separation.${separation}`),
      source: sources.separation,
    },
    {
      label: t('rules:tiebreakers.afterSeparation.label'),
      value: t(`rules:tiebreakers.afterSeparation.${afterSeparation}`),
      source: sources.afterSeparation,
    },
  ];
}
