import {t} from 'i18next';

import type {
  RuleKey,
  RuleValue,
  Ruling,
  SelectPresetRequest,
  SelectTiebreakerSetRequest,
  SetRuleValueRequest,
  SetTiebreakersRequest,
  TiebreakerProcedure,
} from '../../services/generated/api';
import type {EventLookup} from '../../utils/eventLookup';
import {formatRuleValue} from '../../utils/rules/formatRuleValue';
import {formatCriterion} from '../../utils/rules/formatTiebreakers';
import {formatTeamNames} from '../../utils/standings/formatStandings';
import {defineWrite, type EditRoute} from '../defineWrite';
import {
  applyRuling,
  removeRulingReview,
  replaceProcedure,
  updateEntry,
  updateSheet,
} from '../rulesOverlays';

/** A null `divisionId` selects the rules of the whole event. */
interface RulesScope {
  divisionId: string | null;
}

function formatScope({divisionId}: RulesScope, lookup: EventLookup): string {
  return lookup.getDivisionName(divisionId) || t('rules:allDivisions');
}

function getRulesRoute({divisionId}: RulesScope, eventId: string): EditRoute {
  return {
    name: 'PresetDetail',
    params: {eventId, divisionId: divisionId ?? undefined},
  };
}

export const rulesWrites = {
  selectPreset: defineWrite<
    RulesScope & {
      presetId: string | null;
      name: string;
      previous: {presetId: string | null};
    }
  >({
    createRequest: ({divisionId, presetId, previous}, eventId) => ({
      method: 'PUT',
      url: `/events/${eventId}/preset`,
      data: {divisionId, presetId, previous} satisfies SelectPresetRequest,
    }),
    describe: (input, lookup) =>
      t('rules:writes.selectPreset', {
        scope: formatScope(input, lookup),
        name: input.name,
      }),
    getEditRoute: getRulesRoute,
  }),

  setRuleValue: defineWrite<
    RulesScope & {
      value: RuleValue;
      previous: {customValue: Pick<RuleValue, 'value'> | null};
    }
  >({
    createRequest: ({value, ...fields}, eventId) => ({
      method: 'PUT',
      url: `/events/${eventId}/rule-values`,
      data: {...value, ...fields} satisfies SetRuleValueRequest,
    }),
    describe: (input, lookup) =>
      t('rules:writes.setValue', {
        scope: formatScope(input, lookup),
        name: t(`rules:keys.${input.value.key}`),
        value: formatRuleValue(input.value),
      }),
    overlays: {
      rules: (view, {divisionId, value}) =>
        updateEntry(
          view,
          divisionId,
          value.key,
          ({key, values, originalValues}) => ({
            key,
            values: [{...value, source: 'yours'}],
            originalValues: originalValues ?? values,
          }),
        ),
    },
    getEditRoute: getRulesRoute,
    listTargetKeys: ({divisionId, value}) => [
      `rule/${divisionId}/${value.key}`,
    ],
  }),

  resetRuleValue: defineWrite<RulesScope & {key: RuleKey}>({
    createRequest: ({divisionId, key}, eventId) => ({
      method: 'DELETE',
      url: `/events/${eventId}/rule-values/${key}${divisionId ? `?divisionId=${divisionId}` : ''}`,
    }),
    describe: (input, lookup) =>
      t('rules:writes.resetValue', {
        scope: formatScope(input, lookup),
        name: t(`rules:keys.${input.key}`),
      }),
    overlays: {
      rules: (view, {divisionId, key}) =>
        updateEntry(view, divisionId, key, ({values, originalValues}) => ({
          key,
          values: originalValues ?? values,
          originalValues: null,
        })),
    },
    getEditRoute: getRulesRoute,
    listTargetKeys: ({divisionId, key}) => [`rule/${divisionId}/${key}`],
  }),

  selectTiebreakerSet: defineWrite<
    RulesScope & {tiebreakerSetId: string; name: string}
  >({
    createRequest: ({divisionId, tiebreakerSetId}, eventId) => ({
      method: 'PUT',
      url: `/events/${eventId}/tiebreaker-set`,
      data: {divisionId, tiebreakerSetId} satisfies SelectTiebreakerSetRequest,
    }),
    describe: (input, lookup) =>
      t('rules:writes.selectSet', {
        scope: formatScope(input, lookup),
        name: input.name,
      }),
    getEditRoute: getRulesRoute,
  }),

  setTiebreakers: defineWrite<
    RulesScope & {
      procedure: TiebreakerProcedure | null;
      previous?: {customProcedure: TiebreakerProcedure | null};
    }
  >({
    createRequest: (input, eventId) => ({
      method: 'PUT',
      url: `/events/${eventId}/tiebreakers`,
      data: input satisfies SetTiebreakersRequest,
    }),
    describe: (input, lookup) =>
      t(
        `rules:writes.${input.procedure ? 'setTiebreakers' : 'resetTiebreakers'}`,
        {scope: formatScope(input, lookup)},
      ),
    overlays: {
      rules: (view, {divisionId, procedure}) =>
        updateSheet(view, divisionId, sheet =>
          replaceProcedure(sheet, procedure),
        ),
    },
    getEditRoute: ({divisionId}, eventId) => ({
      name: 'TiebreakerEdit',
      params: {eventId, divisionId: divisionId ?? undefined},
    }),
  }),

  recordRuling: defineWrite<Ruling>({
    createRequest: (ruling, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/rulings`,
      data: ruling,
    }),
    describe: ({criterion, teamIds, method}, lookup) =>
      t(`standings:rulings.${method === 'skipped' ? 'skipWrite' : 'write'}`, {
        criterion: formatCriterion(criterion),
        teams: formatTeamNames(teamIds, lookup),
      }),
    overlays: {rulings: applyRuling, 'pending-reviews': removeRulingReview},
    getEditRoute: ({divisionId}, eventId) => ({
      name: 'Rulings',
      params: {eventId, divisionId},
    }),
    listTargetKeys: ({teamIds}) => teamIds.map(teamId => `ruling/${teamId}`),
  }),
};
