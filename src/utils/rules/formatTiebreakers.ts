import {t} from 'i18next';

import type {
  Criterion,
  StepOption,
  TiebreakerRules,
  TiebreakerStep,
  ValueSource,
} from '../../services/generated/api';
import {joinDetails} from '../joinDetails';

interface StepText {
  name: string;
  options: string;
  /** Names the options that the source leaves unstated; empty if there are none. */
  unstatedOptions: string;
}

interface ProcedureOptionText {
  label: string;
  value: string;
  source: ValueSource;
}

export function formatCriterion(criterion: Criterion): string {
  return t(`rules:criteria.${criterion}`);
}

/** Lists each criterion once, although several steps can use it with different options. */
export function formatCriteria(steps: TiebreakerStep[]): string {
  const criteria = new Set(steps.map(step => step.criterion));
  return [...criteria].map(formatCriterion).join(', ');
}

function formatStepOption(step: TiebreakerStep, option: StepOption): string {
  switch (option) {
    case 'criterion':
      return t('rules:tiebreakers.wholeStep');
    case 'run_cap':
      return t('rules:tiebreakers.runCap', {runCap: step.runCap});
    case 'aggregation':
      return t(`rules:tiebreakers.aggregation.${step.aggregation ?? 'total'}`);
    case 'game_scope':
      return t(
        `rules:tiebreakers.gameScope.${step.gameScope ?? 'all_pool_games'}`,
      );
    case 'multi_team_rule':
      return t(
        `rules:tiebreakers.multiTeamRule.${step.multiTeamRule ?? 'skip'}`,
      );
  }
}

/** Returns text such as "Average per game · Max 8 a game", or an empty string. */
export function formatStepOptions(step: TiebreakerStep): string {
  const {criterion, aggregation, runCap, gameScope, droppedGameCount} = step;
  return joinDetails(
    criterion === 'team_quality_balance' &&
      t('rules:tiebreakers.qualityBalance'),
    criterion === 'head_to_head' && formatStepOption(step, 'multi_team_rule'),
    aggregation && formatStepOption(step, 'aggregation'),
    runCap ? formatStepOption(step, 'run_cap') : '',
    gameScope && formatStepOption(step, 'game_scope'),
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
      .map(({option}) => formatStepOption(step, option).toLowerCase());
    return {
      name: formatCriterion(step.criterion),
      options: formatStepOptions(step),
      unstatedOptions:
        options.length > 0
          ? t('rules:tiebreakers.unstated', {options: options.join(', ')})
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
