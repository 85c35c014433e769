import type {EventView, GameView} from '../../services/generated/api';
import {formatEventDates} from '../../utils/dateFormat';
import {joinDetails} from '../../utils/joinDetails';
import {describeScheduleGap} from './scheduleProgress';
import {
  countUnassignedTeams,
  describeRules,
  formatCount,
} from './setupSummaries';

export interface SetupStep {
  key: 'details' | 'rules' | 'teams' | 'pools' | 'brackets' | 'schedule';
  routeName:
    | 'EventSetup'
    | 'PresetSelect'
    | 'PresetDetail'
    | 'ImportTeams'
    | 'Divisions'
    | 'Tiers'
    | 'DryRun';
  /** The division that the route opens at. */
  divisionId?: string;
  isComplete: boolean;
  isOptional?: boolean;
  /** Describes the step's progress. Undefined before the step is started. */
  summary: string | undefined;
}

export function buildSetupSteps(
  event: EventView,
  games: GameView[],
  presetName: string | undefined,
): SetupStep[] {
  const {teams, divisions, pools, tiers, venue} = event;
  const unassignedCount = countUnassignedTeams(event);
  const scheduleGap = describeScheduleGap(event, games);
  const divisionsWithoutTier = divisions.filter(
    ({id}) => !tiers.some(tier => tier.divisionId === id),
  );
  const hasTiers = tiers.length > 0;
  const hasTeams = teams.length > 1;

  return [
    {
      key: 'details',
      routeName: 'EventSetup',
      isComplete: venue.fields.length > 0,
      summary: joinDetails(
        formatEventDates(event.startDate, event.endDate),
        formatCount('fields', venue.fields.length),
      ),
    },
    {
      key: 'rules',
      routeName:
        event.presetId || event.customRuleCount > 0
          ? 'PresetDetail'
          : 'PresetSelect',
      isComplete: true,
      summary: describeRules(event, presetName),
    },
    {
      key: 'teams',
      routeName: hasTeams ? 'Divisions' : 'ImportTeams',
      isComplete: hasTeams,
      summary: hasTeams
        ? joinDetails(
            formatCount('teams', teams.length),
            formatCount('divisions', divisions.length),
          )
        : undefined,
    },
    {
      key: 'pools',
      routeName: 'Divisions',
      isComplete: hasTeams && unassignedCount === 0,
      summary:
        formatCount('unassignedTeams', unassignedCount) ??
        formatCount('pools', pools.length),
    },
    {
      key: 'brackets',
      routeName: 'Tiers',
      divisionId: divisionsWithoutTier[0]?.id,
      isComplete: hasTiers && divisionsWithoutTier.length === 0,
      isOptional: true,
      summary: hasTiers
        ? (formatCount('divisionsWithoutTier', divisionsWithoutTier.length) ??
          formatCount('tiers', tiers.length))
        : undefined,
    },
    {
      key: 'schedule',
      routeName: 'DryRun',
      isComplete: scheduleGap === undefined,
      summary:
        games.length > 0
          ? (scheduleGap ?? formatCount('games', games.length))
          : undefined,
    },
  ];
}

/** The Rules step is always complete: creating an event asks for a preset, and the defaults are a valid answer. */
type PromptedStep = SetupStep & {key: Exclude<SetupStep['key'], 'rules'>};

/** Returns the incomplete steps in order. An optional step counts as skipped once a later step is complete. */
export function listRemainingSteps(steps: SetupStep[]): PromptedStep[] {
  const lastCompleteIndex = steps.findLastIndex(step => step.isComplete);
  return steps.filter(
    (step, index): step is PromptedStep =>
      !step.isComplete && !(step.isOptional && index < lastCompleteIndex),
  );
}
