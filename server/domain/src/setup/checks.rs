//! Checks that divisions, pools and teams share.

use itertools::Itertools;

use crate::errors::{DomainResult, InputError, ResourceKind, SetupError};
use crate::model::{Game, GameId, GameStatus, Tournament};
use crate::text::{build_comparison_key, parse_name};

/// Refuses as `in_use` if `is_referencing` holds for any game.
pub fn check_unreferenced(
    tournament: &Tournament,
    resource: ResourceKind,
    is_referencing: impl Fn(&Game) -> bool,
) -> DomainResult<()> {
    let game_ids = list_game_ids(tournament, is_referencing);
    if !game_ids.is_empty() {
        return Err(SetupError::InUse { resource, game_ids }.into());
    }
    Ok(())
}

/// Refuses a change of pools if `is_affected` holds for a game that is not cancelled.
pub(super) fn check_reassignable(
    tournament: &Tournament,
    is_affected: impl Fn(&Game) -> bool,
) -> DomainResult<()> {
    let game_ids = list_game_ids(tournament, |game| {
        game.status != GameStatus::Cancelled && is_affected(game)
    });
    if !game_ids.is_empty() {
        return Err(SetupError::PoolAssignmentInUse { game_ids }.into());
    }
    Ok(())
}

/// Normalizes a name that must differ from `other_names` in more than case, accents or spacing.
pub fn parse_unique_name<'a>(
    field: &str,
    text: &str,
    mut other_names: impl Iterator<Item = &'a String>,
) -> DomainResult<String> {
    let name = parse_name(field, text)?;
    let key = build_comparison_key(&name);
    if other_names.any(|other_name| build_comparison_key(other_name) == key) {
        let field = field.to_owned();
        return Err(InputError::DuplicateName { field, name }.into());
    }
    Ok(name)
}

fn list_game_ids(tournament: &Tournament, predicate: impl Fn(&Game) -> bool) -> Vec<GameId> {
    let games = tournament.games.iter().filter(|game| predicate(game));
    games.map(|game| game.id).collect_vec()
}
