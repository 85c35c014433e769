//! The complete input of the search, with indexes in place of ids.

use std::collections::BTreeMap;
use std::ops::Range;

use itertools::Itertools;
use jiff::Timestamp;
use serde::Serialize;

use super::calendar::{GameTime, Interval, TURNOVER_SECONDS, convert_to_seconds, list_starts};
use super::graph::{GameGraph, GameNode};
use super::itinerary::{Itinerary, build_itineraries};
use super::restrictions::{Restrictions, is_field_allowed};
use crate::errors::DomainResult;
use crate::model::{FieldId, Game, Tournament};

#[derive(Serialize)]
pub struct SchedulingProblem {
    pub nodes: Vec<GameNode>,
    /// The start times available to each game, parallel to `nodes`.
    pub domains: Vec<StartDomain>,
    /// The games to schedule, each after its sources.
    pub pending_games: Vec<usize>,
    pub itineraries: Vec<Itinerary>,
    pub starts_by_division: Vec<Vec<Start>>,
    pub field_groups: Vec<FieldGroup>,
    /// The number of distinct start times. Field usage can only peak at one of these instants.
    pub instant_count: usize,
    pub max_hours_per_day: f64,
    pub max_consecutive_games: i32,
}

#[derive(Default, Serialize)]
pub struct StartDomain {
    pub division: usize,
    /// Parallel to the division's starts. Empty unless the game is pending.
    pub rules: Vec<StartRule>,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize)]
pub enum StartRule {
    Preferred,
    Unpreferred,
    Forbidden,
}

#[derive(Serialize)]
pub struct Start {
    pub timestamp: Timestamp,
    pub time: GameTime,
    /// The instants during which a game reserves its field.
    pub instants: Range<usize>,
    /// The field groups that the division may use and that are open at this time.
    pub field_groups: Vec<usize>,
}

/// Interchangeable fields. The search only counts their use, which removes their symmetry.
#[derive(Serialize)]
pub struct FieldGroup {
    pub field_ids: Vec<FieldId>,
    divisions: Vec<usize>,
    /// Closures, and scheduled games with their turnover.
    blocked_intervals: Vec<Interval>,
}

/// The search's choice for one game.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Assignment {
    /// An index into the starts of the game's division.
    pub start: usize,
    pub field_group: usize,
}

impl SchedulingProblem {
    pub fn new(tournament: &Tournament, now: Timestamp) -> DomainResult<Self> {
        let graph = GameGraph::new(tournament)?;
        let restrictions = Restrictions::new(tournament)?;
        let field_groups = build_field_groups(tournament, &graph, &restrictions);
        let mut starts_by_division: Vec<_> = (0..tournament.divisions.len())
            .map(|division| build_starts(tournament, division, &field_groups, now))
            .try_collect()?;
        let instant_count = index_instants(&mut starts_by_division);
        let domains = (tournament.games.iter().zip(&graph.nodes))
            .map(|(game, node)| {
                let mut divisions = tournament.divisions.iter();
                match divisions.position(|division| division.id == game.division_id) {
                    Some(division) if node.is_pending => StartDomain {
                        division,
                        rules: list_start_rules(game, &starts_by_division[division], &restrictions),
                    },
                    _ => StartDomain::default(),
                }
            })
            .collect();
        Ok(Self {
            domains,
            pending_games: sort_pending_games(&graph.nodes),
            itineraries: build_itineraries(tournament, &graph),
            nodes: graph.nodes,
            starts_by_division,
            field_groups,
            instant_count,
            max_hours_per_day: tournament.event.max_hours_per_day,
            max_consecutive_games: tournament.event.constraints.max_consecutive_games.into(),
        })
    }

    pub fn get_starts(&self, game: usize) -> &[Start] {
        &self.starts_by_division[self.domains[game].division]
    }
}

fn build_field_groups(
    tournament: &Tournament,
    graph: &GameGraph,
    restrictions: &Restrictions,
) -> Vec<FieldGroup> {
    let mut intervals_by_field = (tournament.games.iter().zip(&graph.nodes))
        .filter_map(|(game, node)| {
            Some((game.time_slot?.field_id, node.time?.interval.add_turnover()))
        })
        .into_group_map();
    let mut field_ids_by_key: BTreeMap<_, Vec<FieldId>> = BTreeMap::new();
    for field in &tournament.event.venue.fields {
        let divisions = (tournament.divisions.iter())
            .positions(|division| is_field_allowed(division, field.id))
            .collect_vec();
        let mut blocked_intervals = intervals_by_field.remove(&field.id).unwrap_or_default();
        blocked_intervals.extend(restrictions.iter_closures(field.id));
        blocked_intervals.sort();
        field_ids_by_key
            .entry((divisions, blocked_intervals))
            .or_default()
            .push(field.id);
    }
    field_ids_by_key
        .into_iter()
        .map(|((divisions, blocked_intervals), field_ids)| FieldGroup {
            field_ids,
            divisions,
            blocked_intervals,
        })
        // First fit then leaves the fields that more divisions share until last.
        .sorted_by_key(|group| group.divisions.len())
        .collect()
}

fn build_starts(
    tournament: &Tournament,
    division: usize,
    field_groups: &[FieldGroup],
    now: Timestamp,
) -> DomainResult<Vec<Start>> {
    let game_seconds = convert_to_seconds(tournament.divisions[division].game_minutes);
    let build_start = |timestamp| {
        let time = GameTime::new(&tournament.event, timestamp, game_seconds);
        let is_open = |group: &FieldGroup| {
            group.divisions.contains(&division)
                && !group
                    .blocked_intervals
                    .iter()
                    .any(|blocked| blocked.overlaps(time.interval))
        };
        Start {
            timestamp,
            time,
            instants: 0..0,
            field_groups: field_groups.iter().positions(is_open).collect(),
        }
    };
    let timestamps = list_starts(&tournament.event, game_seconds, now)?;
    Ok(timestamps.into_iter().map(build_start).collect())
}

/// Sets `Start::instants` and returns the instant count.
fn index_instants(starts_by_division: &mut [Vec<Start>]) -> usize {
    let instants = (starts_by_division.iter().flatten())
        .map(|start| start.time.interval.start)
        .sorted()
        .dedup()
        .collect_vec();
    let find_index = |second| instants.partition_point(|&instant| instant < second);
    for start in starts_by_division.iter_mut().flatten() {
        let interval = start.time.interval;
        start.instants = find_index(interval.start)..find_index(interval.end + TURNOVER_SECONDS);
    }
    instants.len()
}

fn list_start_rules(game: &Game, starts: &[Start], restrictions: &Restrictions) -> Vec<StartRule> {
    let classify_start = |start: &Start| {
        // A postponed game must not return to the time at which it could not be played.
        let is_too_early =
            (game.previous_time_slot).is_some_and(|previous| start.timestamp <= previous.start);
        if is_too_early
            || start.field_groups.is_empty()
            || !restrictions
                .list_time_conflicts(game, start.time)
                .is_empty()
        {
            return StartRule::Forbidden;
        }
        match restrictions.find_date_preference_conflict(game, start.time.date) {
            Some(_) => StartRule::Unpreferred,
            None => StartRule::Preferred,
        }
    };
    starts.iter().map(classify_start).collect()
}

/// Orders the pending games by the longest chain of games that depend on them, longest first.
fn sort_pending_games(nodes: &[GameNode]) -> Vec<usize> {
    fn compute_height(nodes: &[GameNode], game: usize, heights: &mut [Option<i32>]) -> i32 {
        let height = heights[game].unwrap_or_else(|| {
            let dependents = nodes[game].dependents.iter();
            dependents
                .map(|&other| compute_height(nodes, other, heights) + 1)
                .max()
                .unwrap_or(0)
        });
        heights[game] = Some(height);
        height
    }
    let mut heights = vec![None; nodes.len()];
    (nodes.iter().positions(|node| node.is_pending))
        .sorted_by_cached_key(|&game| -compute_height(nodes, game, &mut heights))
        .collect()
}
