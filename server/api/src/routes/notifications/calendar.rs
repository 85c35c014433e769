use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;
use homestand_domain::brackets::{format_slot_label, is_game_needed};
use homestand_domain::errors::DomainResult;
use homestand_domain::model::{Game, GameStatus, Participant, TeamId, TimeSlot, Tournament};
use icalendar::{Calendar, Component, Event as CalendarEvent, EventLike, EventStatus};
use jiff::{SignedDuration, Timestamp};

use crate::prelude::*;

/// How often a subscribed calendar should poll, as an ISO 8601 duration.
const REFRESH_INTERVAL: &str = "PT15M";

/// Get a team's games as an iCalendar feed. A game keeps its `UID` when it moves.
#[utoipa::path(get, path = "/teams/{id}/calendar.ics", tag = "notifications",
    params(("id" = TeamId, Path)),
    responses((status = OK, body = String, content_type = "text/calendar")))]
pub async fn get_team_calendar(
    reader: EventReader,
    Path(team_id): Path<TeamId>,
) -> ApiResult<Response> {
    let snapshot = reader.read(team_id).await?;
    let tournament = &snapshot.tournament;
    let event = &tournament.event;
    let mut calendar = Calendar::new();
    calendar
        .name(&format!(
            "{} at {}",
            tournament.get_team(team_id)?.name,
            event.name
        ))
        .append_property(("X-PUBLISHED-TTL", REFRESH_INTERVAL));

    for game in tournament
        .games
        .iter()
        .filter(|game| game.find_side(team_id).is_some())
    {
        let Some(time_slot) = game.time_slot.or(game.previous_time_slot) else {
            continue;
        };
        let path = format!("/e/{}/games/{}", event.code, game.id);
        calendar.push(
            build_calendar_event(tournament, game, time_slot)?
                .sequence(snapshot.head.revision as u32)
                .url(&reader.state.settings.build_url(&path))
                .done(),
        );
    }
    Ok((
        [(CONTENT_TYPE, "text/calendar; charset=utf-8")],
        calendar.to_string(),
    )
        .into_response())
}

fn build_calendar_event(
    tournament: &Tournament,
    game: &Game,
    time_slot: TimeSlot,
) -> DomainResult<CalendarEvent> {
    let venue = &tournament.event.venue;
    let field_name = &tournament.get_field(time_slot.field_id)?.name;
    let game_minutes = tournament.get_division(game.division_id)?.game_minutes;
    let end = time_slot
        .start
        .checked_add(SignedDuration::from_mins(game_minutes.into()));
    let away_name = format_participant(tournament, &game.away)?;
    let home_name = format_participant(tournament, &game.home)?;
    // Some calendar apps show a cancelled event like any other, so the summary repeats the status.
    let (status, prefix) =
        if game.status == GameStatus::Cancelled || !is_game_needed(tournament, game) {
            (EventStatus::Cancelled, "Cancelled: ")
        } else if game.time_slot.is_none() {
            (EventStatus::Cancelled, "Postponed: ")
        } else {
            (EventStatus::Confirmed, "")
        };

    Ok(CalendarEvent::new()
        .uid(&game.id.to_string())
        .status(status)
        .summary(&format!(
            "{prefix}{away_name} vs {home_name} ({field_name})"
        ))
        .description(&tournament.event.name)
        .location(&format!(
            "{}, {}, {}",
            venue.name, venue.address, venue.city
        ))
        .add_property("DTSTAMP", format_utc_time(game.updated_at))
        .add_property("DTSTART", format_utc_time(time_slot.start))
        .add_property("DTEND", format_utc_time(end.unwrap_or(Timestamp::MAX)))
        .done())
}

fn format_participant(tournament: &Tournament, participant: &Participant) -> DomainResult<String> {
    Ok(match (participant.team_id, &participant.bracket_slot) {
        (Some(team_id), _) => tournament.get_team(team_id)?.name.clone(),
        (None, Some(slot)) => format_slot_label(tournament, slot),
        (None, None) => String::new(),
    })
}

fn format_utc_time(timestamp: Timestamp) -> String {
    timestamp.strftime("%Y%m%dT%H%M%SZ").to_string()
}
