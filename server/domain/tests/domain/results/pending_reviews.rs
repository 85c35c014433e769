use homestand_domain::model::*;
use homestand_domain::results::*;

use super::fixtures::*;
use crate::brackets::fixtures::*;
use crate::fixtures::*;

/// Returns the id of each review's game (`None` for a ruling) and of the game that it blocks.
fn list_review_ids(tournament: &Tournament) -> Vec<(Option<GameId>, Option<GameId>)> {
    let get_game_id = |subject: &ReviewSubject| match subject {
        ReviewSubject::Score(game) => Some(game.id),
        ReviewSubject::Ruling(_) => None,
    };
    list_pending_reviews(tournament)
        .iter()
        .map(|review| {
            (
                get_game_id(&review.subject),
                review.blocked_game.map(|game| game.id),
            )
        })
        .collect()
}

/// Adds a final between the top two teams of the pool.
fn add_final(tournament: &mut Tournament) -> GameId {
    add_tier(tournament, "Gold", seed_by_pool_ranks(&[1, 2]));
    generate_games(tournament);
    tournament.games.last().unwrap().id
}

#[test]
fn live_and_confirmed_games_need_no_review() {
    let (mut tournament, live_id) = build_pool_event();
    let confirmed_id = add_pool_game(&mut tournament, "C", "D");
    save_score(&mut tournament, live_id, build_running_score(1, 0)).unwrap();
    set_final_score(&mut tournament, confirmed_id, 5, 3);
    assert_eq!(list_review_ids(&tournament), []);
}

#[test]
fn oldest_unconfirmed_score_is_first() {
    let (mut tournament, newer_id) = build_pool_event();
    let older_id = add_pool_game(&mut tournament, "C", "D");
    for (game_id, time) in [
        (newer_id, "2027-06-12 09:40"),
        (older_id, "2027-06-12 09:30"),
    ] {
        set_unconfirmed_score(&mut tournament, game_id, 5, 3);
        tournament.get_game_mut(game_id).unwrap().updated_at = parse_venue_time(time);
    }
    assert_eq!(
        list_review_ids(&tournament),
        [(Some(older_id), None), (Some(newer_id), None)]
    );
}

#[test]
fn score_that_blocks_a_bracket_game_precedes_an_older_score() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let [semifinal_id, final_id] = [0, 1].map(|index| tournament.games[index].id);
    let division_id = add_division(&mut tournament, "10U");
    add_pool(&mut tournament, division_id, "Pool A", &["X", "Y"]);
    let pool_game_id = add_pool_game(&mut tournament, "X", "Y");
    set_unconfirmed_score(&mut tournament, pool_game_id, 5, 3);
    set_unconfirmed_score(&mut tournament, semifinal_id, 5, 3);
    tournament.games[0].updated_at = parse_venue_time("2027-06-12 09:30");
    let expected = [
        (Some(semifinal_id), Some(final_id)),
        (Some(pool_game_id), None),
    ];
    assert_eq!(list_review_ids(&tournament), expected);
}

#[test]
fn pool_score_blocks_the_game_that_its_pool_seeds() {
    let (mut tournament, game_id) = build_pool_event();
    set_unconfirmed_score(&mut tournament, game_id, 5, 3);
    let final_id = add_final(&mut tournament);
    assert_eq!(
        list_review_ids(&tournament),
        [(Some(game_id), Some(final_id))]
    );
}

#[test]
fn coin_flip_blocks_the_game_that_its_pool_seeds() {
    let mut tournament = build_tournament(1);
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", &["A", "B"]);
    let game_id = add_pool_game(&mut tournament, "A", "B");
    set_final_score(&mut tournament, game_id, 2, 2);
    let final_id = add_final(&mut tournament);
    assert_eq!(list_review_ids(&tournament), [(None, Some(final_id))]);
}
