use homestand_domain::model::{EventState, GameId, GameStatus, Tournament};
use homestand_domain::notifications::{Notification, NotificationKind, derive_notifications};
use proptest::prelude::*;

use crate::fixtures::*;

const FIRST_START: &str = "2027-06-12 08:00";

fn build_scheduled_game(state: EventState) -> (Tournament, GameId) {
    let mut tournament = build_tournament(2);
    tournament.event.state = state;
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", &["A", "B", "C"]);
    let game_id = add_pool_game(&mut tournament, "A", "B");
    set_time_slot(&mut tournament, game_id, 0, FIRST_START);
    (tournament, game_id)
}

fn derive_after_change(change: impl FnOnce(&mut Tournament, GameId)) -> Vec<Notification> {
    let (before, game_id) = build_scheduled_game(EventState::Published);
    let mut after = before.clone();
    change(&mut after, game_id);
    derive_notifications(&before, &after)
}

fn list_kinds(notifications: &[Notification]) -> Vec<NotificationKind> {
    notifications
        .iter()
        .map(|notification| notification.kind)
        .collect()
}

fn move_to_second_field(tournament: &mut Tournament, game_id: GameId) {
    set_time_slot(tournament, game_id, 1, FIRST_START);
}

#[test]
fn field_change_is_one_notification_for_both_teams() {
    let notifications = derive_after_change(move_to_second_field);
    assert_eq!(list_kinds(&notifications), [NotificationKind::Moved]);
    assert_eq!(notifications[0].recipient_team_ids.len(), 2);
}

#[test]
fn discarded_game_is_reported_as_postponed() {
    let notifications = derive_after_change(|tournament, _| tournament.games.clear());
    assert_eq!(list_kinds(&notifications), [NotificationKind::Postponed]);
}

#[test]
fn move_names_the_old_and_new_field() {
    let notification = derive_after_change(move_to_second_field).remove(0);
    assert_eq!(
        notification.previous_time_slot.unwrap().field_name,
        "Field 1"
    );
    assert_eq!(notification.time_slot.unwrap().field_name, "Field 2");
}

#[test]
fn removed_time_slot_is_a_postponement() {
    let notifications = derive_after_change(|tournament, _| tournament.games[0].time_slot = None);
    assert_eq!(list_kinds(&notifications), [NotificationKind::Postponed]);
}

#[test]
fn cancelled_game_is_a_cancellation() {
    let notifications =
        derive_after_change(|tournament, _| tournament.games[0].status = GameStatus::Cancelled);
    assert_eq!(list_kinds(&notifications), [NotificationKind::Cancelled]);
}

#[test]
fn new_time_for_a_postponed_game_is_an_alert() {
    let (after, _) = build_scheduled_game(EventState::Published);
    let mut before = after.clone();
    before.games[0].time_slot = None;
    assert!(derive_notifications(&before, &after)[0].kind.is_alert());
}

#[test]
fn filled_slot_notifies_only_the_new_team() {
    let (after, _) = build_scheduled_game(EventState::InProgress);
    let mut before = after.clone();
    before.games[0].away.team_id = None;
    assert_eq!(
        derive_notifications(&before, &after)[0].recipient_team_ids,
        [find_team(&after, "B").id]
    );
}

#[test]
fn added_game_is_not_an_alert() {
    let notifications = derive_after_change(|tournament, _| {
        add_pool_game(tournament, "A", "C");
    });
    assert!(!notifications[0].kind.is_alert());
}

#[test]
fn move_in_a_draft_notifies_nobody() {
    let (before, game_id) = build_scheduled_game(EventState::Draft);
    let mut after = before.clone();
    move_to_second_field(&mut after, game_id);
    assert_eq!(derive_notifications(&before, &after), []);
}

proptest! {
    #![proptest_config(build_proptest_config(64))]

    #[test]
    fn score_never_notifies(home_runs in 0..=99u8, away_runs in 0..=99u8) {
        let notifications = derive_after_change(|tournament, game_id| {
            set_final_score(tournament, game_id, home_runs, away_runs);
        });
        prop_assert_eq!(notifications, []);
    }
}
