//! Pools of real tournaments, model-transcribed from the pages that each data file links.

use std::collections::HashMap;

use homestand_domain::rules::{Criterion, TiebreakerProcedure};
use include_dir::{Dir, File, include_dir};
use serde::Deserialize;

use super::pool_fixture::*;

static POOL_FILES: Dir = include_dir!("$CARGO_MANIFEST_DIR/tests/data/published_pools");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PublishedPool {
    procedure: TiebreakerProcedure,
    games: Vec<PublishedGame>,
    /// The leading teams, as far as the source ranks them.
    expected_order: Vec<String>,
    expected_criteria: HashMap<String, Criterion>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PublishedGame {
    teams: [String; 2],
    runs: [u8; 2],
    defensive_outs: Option<[u8; 2]>,
}

/// Uses the file's own procedure unless `set_id` names a catalogue set.
fn assert_published_result(file: &File, set_id: Option<&str>) {
    let published: PublishedPool = serde_json::from_slice(file.contents()).unwrap();
    let mut pool = PoolFixture::new(&[]);
    for PublishedGame {
        teams,
        runs,
        defensive_outs,
    } in &published.games
    {
        let game = pool.add_named_game([&teams[0], &teams[1]], Some(*runs));
        if let Some(outs) = defensive_outs {
            set_defensive_outs(game, *outs);
        }
    }
    match set_id {
        Some(set_id) => pool.select_set(set_id),
        None => pool.edit_procedure(|procedure| *procedure = published.procedure),
    }

    let path = file.path();
    let names = pool.list_ranked_names();
    assert_eq!(
        names[..published.expected_order.len()],
        published.expected_order,
        "{path:?}"
    );
    let criteria: HashMap<_, _> = names
        .into_iter()
        .zip(pool.list_deciding_criteria())
        .collect();
    for (name, expected) in published.expected_criteria {
        assert_eq!(criteria[name.as_str()], Some(expected), "{path:?}: {name}");
    }
}

#[test]
fn every_pool_has_its_published_order_and_deciding_criteria() {
    assert_eq!(POOL_FILES.files().count(), 10);
    for file in POOL_FILES.files() {
        assert_published_result(file, None);
    }
}

#[test]
fn catalogue_sets_reproduce_the_pools_played_under_their_steps() {
    for (file_name, set_id) in [
        ("llws-2008-pool-a.json", "little_league_baseball_2002"),
        ("ll-west-region-2006.json", "little_league_baseball_2002"),
        (
            "ll-great-lakes-region-2004.json",
            "little_league_baseball_2002",
        ),
        ("wbc-2013-pool-b.json", "wbsc_baseball_2019"),
    ] {
        assert_published_result(POOL_FILES.get_file(file_name).unwrap(), Some(set_id));
    }
}
