//! Determines the value that applies: the division's selection overrides the event's, which
//! overrides the defaults.

use std::borrow::Cow;

use serde::Serialize;
use utoipa::ToSchema;

use super::defaults::{
    DEFAULT_AGE, DEFAULT_FORFEIT_RUNS, DEFAULT_INNINGS, UNTIMED_GAME_MINUTES,
    build_default_procedure, build_default_sources, build_default_values,
};
use super::{
    CriterionKind, HomeTeamMethod, Preset, PresetValue, RuleKey, RuleSelection, RuleValue,
    TiebreakerProcedure, TiebreakerSet, TiebreakerSources, ValueSource,
};
use crate::model::{DivisionId, Sport, Tournament};

/// The selections that apply to the event or to one division.
#[derive(Clone)]
pub struct RuleResolver<'a> {
    /// In ascending order of precedence.
    selections: Vec<Cow<'a, RuleSelection>>,
    age_filter: AgeFilter,
}

#[derive(Clone, Copy)]
enum AgeFilter {
    AllAges,
    Division(Option<u8>),
}

/// The tiebreakers that apply, with their labels.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerRules {
    pub procedure: TiebreakerProcedure,
    pub sources: TiebreakerSources,
    /// The unedited set that `procedure` derives from; null for the default tiebreakers.
    #[schema(required)]
    pub set: Option<TiebreakerSet>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct GameLength {
    pub minutes: u16,
    pub source: ValueSource,
}

impl<'a> RuleResolver<'a> {
    pub fn for_event(tournament: &'a Tournament) -> Self {
        Self {
            selections: vec![Cow::Borrowed(&tournament.event.rules)],
            age_filter: AgeFilter::AllAges,
        }
    }

    /// If the event's preset is for the other sport, a division inherits only the director's edits.
    pub fn for_new_division(tournament: &'a Tournament, sport: Sport, age: Option<u8>) -> Self {
        let rules = &tournament.event.rules;
        let inherited = match &rules.preset {
            Some(preset) if preset.sport != sport => Cow::Owned(RuleSelection {
                custom_values: rules.custom_values.clone(),
                custom_procedure: rules.custom_procedure.clone(),
                ..RuleSelection::default()
            }),
            _ => Cow::Borrowed(rules),
        };
        Self {
            selections: vec![inherited],
            age_filter: AgeFilter::Division(age),
        }
    }

    /// A division with its own preset inherits nothing. An unknown id resolves as the event.
    pub fn for_division(tournament: &'a Tournament, division_id: DivisionId) -> Self {
        let Ok(division) = tournament.get_division(division_id) else {
            return Self::for_event(tournament);
        };
        let mut resolver = Self::for_new_division(tournament, division.sport, division.age);
        if division.rules.preset.is_some() {
            resolver.selections.clear();
        }
        resolver.selections.push(Cow::Borrowed(&division.rules));
        resolver
    }

    /// Returns a resolver without the edits of the selection of highest precedence.
    pub(super) fn exclude_own_edits(&self) -> Self {
        let mut resolver = self.clone();
        if let Some(selection) = resolver.selections.last_mut().map(Cow::to_mut) {
            selection.custom_values.clear();
            selection.custom_procedure = None;
        }
        resolver
    }

    pub fn find_preset(&self) -> Option<&Preset> {
        let mut selections = self.selections.iter().rev();
        selections.find_map(|selection| selection.preset.as_ref())
    }

    /// Returns at most one value for a division, and one per age range for the event.
    pub fn resolve_values(&self, key: RuleKey) -> Vec<PresetValue> {
        let mut selections = self.selections.iter().rev();
        if let Some(value) = selections.find_map(|selection| selection.find_custom_value(key)) {
            return vec![PresetValue::for_all_ages(value.clone(), ValueSource::Yours)];
        }
        let preset_values = self
            .find_preset()
            .into_iter()
            .flat_map(|preset| &preset.values);
        let mut values: Vec<PresetValue> = preset_values
            .filter(|entry| entry.value.get_key() == key)
            .cloned()
            .collect();
        let mut default_values = build_default_values(key);
        if let AgeFilter::Division(age) = self.age_filter {
            values.retain(|entry| entry.applies_to_age(age));
            default_values.retain(|entry| entry.applies_to_age(age.or(Some(DEFAULT_AGE))));
        }
        if values.is_empty() {
            default_values
        } else {
            values
        }
    }

    pub fn resolve_tiebreakers(&self) -> TiebreakerRules {
        let mut rules = TiebreakerRules {
            procedure: build_default_procedure(),
            sources: build_default_sources(),
            set: None,
        };
        for selection in &self.selections {
            if let Some(set) = &selection.tiebreaker_set {
                rules = TiebreakerRules {
                    procedure: set.procedure.clone(),
                    sources: set.sources.clone(),
                    set: Some(set.clone()),
                };
            }
            if let Some(procedure) = &selection.custom_procedure {
                rules.sources.mark_edits(&rules.procedure, procedure);
                rules.procedure = procedure.clone();
            }
        }
        rules
    }

    pub fn resolve_game_length(&self) -> GameLength {
        match self.resolve_values(RuleKey::TimeLimitMinutes).first() {
            Some(&PresetValue {
                value: RuleValue::TimeLimitMinutes(Some(minutes)),
                source,
                ..
            }) => GameLength { minutes, source },
            _ => GameLength {
                minutes: UNTIMED_GAME_MINUTES,
                source: ValueSource::Default,
            },
        }
    }

    pub fn resolve_innings(&self) -> u8 {
        match self.find_value(RuleKey::Innings) {
            Some(RuleValue::Innings(innings)) => innings,
            _ => DEFAULT_INNINGS,
        }
    }

    fn find_value(&self, key: RuleKey) -> Option<RuleValue> {
        self.resolve_values(key).pop().map(|entry| entry.value)
    }
}

/// Returns the runs credited to the opponent of a forfeiting team.
pub fn get_forfeit_runs(tournament: &Tournament, division_id: DivisionId) -> u8 {
    match RuleResolver::for_division(tournament, division_id).find_value(RuleKey::ForfeitRuns) {
        Some(RuleValue::ForfeitRuns(runs)) => runs,
        _ => DEFAULT_FORFEIT_RUNS,
    }
}

/// True when the higher seed is listed as the home team of a bracket game, by rule or by choice.
pub fn is_higher_seed_home(tournament: &Tournament, division_id: DivisionId) -> bool {
    let resolver = RuleResolver::for_division(tournament, division_id);
    matches!(
        resolver.find_value(RuleKey::BracketHomeTeam),
        Some(RuleValue::BracketHomeTeam(
            HomeTeamMethod::HigherSeed | HomeTeamMethod::HigherSeedChooses
        ))
    )
}

/// True when the division's tiebreakers have a per-inning criterion. Outs stay optional in a score.
pub fn requires_defensive_outs(tournament: &Tournament, division_id: DivisionId) -> bool {
    let rules = RuleResolver::for_division(tournament, division_id).resolve_tiebreakers();
    let mut steps = rules.procedure.steps.iter();
    steps.any(|step| step.criterion.get_kind() == CriterionKind::PerInning)
}

/// Returns the game length that a new division takes from the event's rules.
pub fn get_default_game_minutes(tournament: &Tournament, sport: Sport, age: Option<u8>) -> u16 {
    let resolver = RuleResolver::for_new_division(tournament, sport, age);
    resolver.resolve_game_length().minutes
}
