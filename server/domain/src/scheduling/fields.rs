//! The choice of one field from each game's field group, with few field changes for teams.

use std::collections::HashMap;

use itertools::Itertools;

use super::calendar::TURNOVER_SECONDS;
use super::problem::{Assignment, SchedulingProblem, Start};
use crate::model::{FieldId, TimeSlot, Tournament};

/// Returns the time slot of every game. Games are taken in order of start, so a field is free
/// whenever the group's capacity holds (interval graph colouring).
pub fn assign_fields(
    tournament: &Tournament,
    problem: &SchedulingProblem,
    assignments: &[Option<Assignment>],
) -> Vec<Option<TimeSlot>> {
    let mut time_slots = tournament
        .games
        .iter()
        .map(|game| game.time_slot)
        .collect_vec();
    let mut reservation_ends: HashMap<FieldId, i64> = HashMap::new();
    let games: Vec<(usize, &Start, usize)> = (assignments.iter().enumerate())
        .filter_map(|(game, assignment)| {
            let Assignment { start, field_group } = (*assignment)?;
            Some((game, &problem.get_starts(game)[start], field_group))
        })
        .sorted_by_key(|(_, start, _)| start.timestamp)
        .collect();

    for simultaneous_games in
        games.chunk_by(|first, second| first.1.timestamp == second.1.timestamp)
    {
        // Games that can keep two teams on their field choose first, then those that keep one.
        for min_kept_team_count in [2, 1, 0] {
            for &(game, start, field_group) in simultaneous_games {
                if time_slots[game].is_some() {
                    continue;
                }
                let previous_field_ids =
                    list_previous_fields(tournament, problem, &time_slots, game, start);
                let field_id =
                    problem.field_groups[field_group]
                        .field_ids
                        .iter()
                        .find(|&field_id| {
                            let kept_team_count = previous_field_ids
                                .iter()
                                .filter(|&id| id == field_id)
                                .count();
                            let reservation_end = reservation_ends.get(field_id);
                            kept_team_count >= min_kept_team_count
                                && reservation_end
                                    .is_none_or(|&end| end <= start.time.interval.start)
                        });
                if let Some(&field_id) = field_id {
                    reservation_ends.insert(field_id, start.time.interval.end + TURNOVER_SECONDS);
                    time_slots[game] = Some(TimeSlot {
                        field_id,
                        start: start.timestamp,
                    });
                }
            }
        }
    }
    time_slots
}

/// Returns the fields on which the game's teams, known or not, last played on the same date.
fn list_previous_fields(
    tournament: &Tournament,
    problem: &SchedulingProblem,
    time_slots: &[Option<TimeSlot>],
    game: usize,
    start: &Start,
) -> Vec<FieldId> {
    let node = &problem.nodes[game];
    let find_earlier_time_slot = |&other: &usize| {
        time_slots[other].filter(|time_slot| {
            time_slot.start < start.timestamp
                && tournament.event.venue.get_local_date(time_slot.start) == start.time.date
        })
    };
    let team_time_slots = tournament.games[game]
        .iter_team_ids()
        .filter_map(|team_id| {
            (node.team_games.iter())
                .filter(|&&other| tournament.games[other].find_side(team_id).is_some())
                .filter_map(find_earlier_time_slot)
                .max_by_key(|time_slot| time_slot.start)
        });
    let source_time_slots = (node.sources.iter())
        .filter(|&&source| !problem.nodes[source].is_pool_game)
        .filter_map(find_earlier_time_slot);
    team_time_slots
        .chain(source_time_slots)
        .map(|time_slot| time_slot.field_id)
        .collect()
}
