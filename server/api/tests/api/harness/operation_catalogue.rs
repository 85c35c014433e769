//! The access rule and a valid request for each operation. A new route needs an entry here.

use homestand_domain::scheduling::PlanInput;
use itertools::Itertools;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Phase, Scenario, build_event_request};

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Access {
    /// Needs no credential and concerns no particular event.
    Anyone,
    /// Needs a session, and concerns only the caller's own data.
    Director,
    /// Open to anyone once the event is published.
    Spectator,
    /// Only for the owner of the event.
    Owner,
    /// Only for the holder of an active slip.
    Slip,
}

pub fn describe_access(operation_id: &str) -> Access {
    match operation_id {
        "create_session"
        | "create_sign_in_code"
        | "delete_follow"
        | "list_presets"
        | "search_events" => Access::Anyone,
        "create_event" | "delete_account" | "delete_session" | "get_account"
        | "list_owned_events" => Access::Director,
        "get_slip" | "submit_slip_score" | "submit_slip_start" => Access::Slip,
        "create_follow" | "get_brackets" | "get_event" | "get_event_by_code" | "get_placings"
        | "get_rules" | "get_schedule" | "get_standings" | "get_team_calendar"
        | "list_announcements" | "list_notifications" | "open_event_socket" | "project_pool" => {
            Access::Spectator
        }
        "apply_plan"
        | "apply_remedy"
        | "assign_bracket_slot"
        | "cancel_game"
        | "close_event"
        | "confirm_score"
        | "create_announcement"
        | "create_automatic_pools"
        | "create_division"
        | "create_field"
        | "create_game"
        | "create_pool"
        | "create_team"
        | "create_tier"
        | "delete_announcement"
        | "delete_division"
        | "delete_event"
        | "delete_field"
        | "delete_pool"
        | "delete_team"
        | "delete_tier"
        | "discard_games"
        | "discard_tier_games"
        | "duplicate_event"
        | "find_remedies"
        | "forfeit_game"
        | "get_constraints"
        | "get_placing_proposal"
        | "import_teams"
        | "list_free_time_slots"
        | "list_new_game_time_slots"
        | "list_pending_reviews"
        | "list_rulings"
        | "list_scheduled_announcements"
        | "list_slips"
        | "move_games"
        | "postpone_game"
        | "preview_correction"
        | "preview_import"
        | "preview_moves"
        | "preview_tier"
        | "publish_event"
        | "record_ruling"
        | "replace_team"
        | "reset_game"
        | "reset_rule_value"
        | "rotate_slip"
        | "run_dry_run"
        | "select_preset"
        | "select_tiebreaker_set"
        | "set_rule_value"
        | "set_tiebreakers"
        | "start_game"
        | "update_constraints"
        | "update_division"
        | "update_event"
        | "update_field"
        | "update_game"
        | "update_pool"
        | "update_score"
        | "update_team"
        | "update_tier"
        | "withdraw_team" => Access::Owner,
        _ => panic!("operation {operation_id} has no access rule in {}", file!()),
    }
}

/// Returns the phase in which the operation succeeds.
pub fn describe_phase(operation_id: &str) -> Phase {
    match operation_id {
        "apply_plan"
        | "create_automatic_pools"
        | "delete_division"
        | "delete_event"
        | "delete_pool"
        | "delete_team"
        | "delete_tier"
        | "find_remedies"
        | "import_teams"
        | "preview_import"
        | "run_dry_run" => Phase::Setup,
        "assign_bracket_slot" | "discard_games" | "publish_event" => Phase::Planned,
        "confirm_score" | "reset_game" => Phase::Unconfirmed,
        "close_event" | "get_placing_proposal" => Phase::Finished,
        _ => Phase::PoolPlay,
    }
}

pub fn build_query(operation_id: &str, scenario: &Scenario) -> String {
    let teams = &scenario.planned.teams;
    match operation_id {
        "list_new_game_time_slots" => {
            format!("?homeTeamId={}&awayTeamId={}", teams[0].id, teams[1].id)
        }
        "list_notifications" => format!("?deviceId={}&after=0", Uuid::max()),
        "search_events" => "?q=hawks".to_owned(),
        _ => String::new(),
    }
}

pub fn build_body(operation_id: &str, scenario: &Scenario) -> Value {
    let (tournament, game) = (&scenario.planned, &scenario.game);
    let division_id = tournament.divisions[0].id;
    let team_ids = tournament.teams.iter().map(|team| team.id).collect_vec();
    let score = json!({"gameId": game.id, "homeRuns": 5, "awayRuns": 3});
    let game_move = json!({
        "gameId": game.id,
        "fieldId": tournament.event.venue.fields.last().unwrap().id,
        "start": game.time_slot.unwrap().start,
    });
    match operation_id {
        "apply_plan" => {
            let input = PlanInput::new(&scenario.build_tournament(Phase::Setup), scenario.now);
            json!({"planHash": input.unwrap().get_hash()})
        }
        "apply_remedy" => json!({"kind": "set_day_end", "dayEnd": "23:00"}),
        "assign_bracket_slot" => json!({"side": "home", "teamId": team_ids[0]}),
        "confirm_score" | "submit_slip_score" | "submit_slip_start" | "update_score" => score,
        "create_announcement" => json!({"text": "Gates open at 7."}),
        "create_division" => json!({"name": "Added", "sport": "softball"}),
        "create_event" => build_event_request(),
        "create_field" | "create_pool" | "replace_team" | "update_division" | "update_event"
        | "update_field" | "update_pool" | "update_team" | "update_tier" => {
            json!({"name": "Changed"})
        }
        "create_game" => json!({"homeTeamId": team_ids[0], "awayTeamId": team_ids[1]}),
        "create_session" | "create_sign_in_code" => json!({"email": "a@example.com", "code": "0"}),
        "create_team" => json!({"divisionId": division_id, "name": "Added"}),
        "create_tier" | "preview_tier" => {
            json!({"name": "Added", "placingsFrom": [{"poolRank": 4}]})
        }
        "forfeit_game" => json!({"forfeitedBy": "away"}),
        "import_teams" | "preview_import" => {
            let rows = tournament.teams.iter().map(|team| {
                let division = tournament.get_division(team.division_id).unwrap();
                format!("Junior {},Club,City,{}", team.name, division.name)
            });
            json!({"text": rows.format("\n").to_string()})
        }
        "move_games" | "preview_moves" => json!({"moves": [game_move]}),
        "preview_correction" => json!({"kind": "score", "score": score}),
        "project_pool" => json!({"scores": [score]}),
        "record_ruling" => json!({
            "divisionId": division_id,
            "criterion": "coin_flip",
            "teamIds": team_ids[4..8],
            "method": "recorded",
        }),
        "select_preset" => json!({"presetId": "usssa_baseball"}),
        "select_tiebreaker_set" => json!({"tiebreakerSetId": "little_league_baseball_2002"}),
        "set_rule_value" => json!({"key": "time_limit_minutes", "value": 75}),
        "update_constraints" => json!({"maxConsecutiveGames": 3}),
        "update_game" => game_move,
        _ => json!({}),
    }
}
