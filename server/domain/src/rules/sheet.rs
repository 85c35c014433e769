//! Every value that applies to an event and its divisions, with labels and citations.

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::{GameLength, PresetValue, RuleKey, RuleResolver, RuleSelection, TiebreakerRules};
use crate::model::{DivisionId, Sport, Tournament};

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventRulesSheets {
    pub event: RulesSheet,
    pub divisions: Vec<RulesSheet>,
    /// The game length that a new division takes, by sport and age.
    pub new_division_game_lengths: Vec<GameLengthByAge>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RulesSheet {
    /// Null on the event's own sheet.
    #[schema(required)]
    pub division_id: Option<DivisionId>,
    #[schema(required)]
    pub preset: Option<SelectedPreset>,
    pub entries: Vec<RuleEntry>,
    pub game_length: GameLength,
    pub tiebreakers: TiebreakerRules,
    /// What Reset restores; null unless the tiebreakers were edited on this sheet.
    #[schema(required)]
    pub original_tiebreakers: Option<TiebreakerRules>,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SelectedPreset {
    pub id: String,
    pub body: String,
    pub edition: Option<String>,
    pub sport: Sport,
    /// True when a division uses the event's preset.
    pub is_inherited: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RuleEntry {
    pub key: RuleKey,
    /// At most one value for a division; one per age range for the event.
    pub values: Vec<PresetValue>,
    /// What Reset restores; null unless the value was edited on this sheet.
    #[schema(required)]
    pub original_values: Option<Vec<PresetValue>>,
}

/// `min_age` and `max_age` are inclusive, and both null for a division without an age.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameLengthByAge {
    pub sport: Sport,
    #[schema(required)]
    pub min_age: Option<u8>,
    #[schema(required)]
    pub max_age: Option<u8>,
    pub game_length: GameLength,
}

pub fn build_rules_sheets(tournament: &Tournament) -> EventRulesSheets {
    let divisions = tournament.divisions.iter().map(|division| {
        let resolver = RuleResolver::for_division(tournament, division.id);
        build_sheet(&resolver, &division.rules, Some(division.id))
    });
    EventRulesSheets {
        event: build_sheet(
            &RuleResolver::for_event(tournament),
            &tournament.event.rules,
            None,
        ),
        divisions: divisions.collect(),
        new_division_game_lengths: [Sport::Softball, Sport::Baseball]
            .into_iter()
            .flat_map(|sport| iter_game_lengths(tournament, sport))
            .collect(),
    }
}

fn build_sheet(
    resolver: &RuleResolver,
    selection: &RuleSelection,
    division_id: Option<DivisionId>,
) -> RulesSheet {
    let unedited_resolver = resolver.exclude_own_edits();
    let entries = RuleKey::ALL.map(|key| RuleEntry {
        key,
        values: resolver.resolve_values(key),
        original_values: selection
            .find_custom_value(key)
            .map(|_| unedited_resolver.resolve_values(key)),
    });
    let has_custom_procedure = selection.custom_procedure.is_some();
    RulesSheet {
        division_id,
        preset: resolver.find_preset().map(|preset| SelectedPreset {
            id: preset.id.clone(),
            body: preset.body.clone(),
            edition: preset.edition.clone(),
            sport: preset.sport,
            is_inherited: selection.preset.is_none(),
        }),
        entries: entries.into(),
        game_length: resolver.resolve_game_length(),
        tiebreakers: resolver.resolve_tiebreakers(),
        original_tiebreakers: has_custom_procedure.then(|| unedited_resolver.resolve_tiebreakers()),
    }
}

/// Merges consecutive ages that have the same game length.
fn iter_game_lengths(
    tournament: &Tournament,
    sport: Sport,
) -> impl Iterator<Item = GameLengthByAge> {
    let ages = std::iter::once(None).chain((0..=u8::MAX).map(Some));
    ages.map(move |age| GameLengthByAge {
        sport,
        min_age: age,
        max_age: age,
        game_length: RuleResolver::for_new_division(tournament, sport, age).resolve_game_length(),
    })
    .coalesce(|previous, next| {
        if previous.min_age.is_some() && previous.game_length == next.game_length {
            Ok(GameLengthByAge {
                max_age: next.max_age,
                ..previous
            })
        } else {
            Err((previous, next))
        }
    })
}
