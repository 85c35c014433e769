use homestand_domain::errors::{DomainResult, InputError};
use homestand_domain::model::{Announcement, AnnouncementId, Tournament};
use homestand_domain::notifications::{create_announcement, send_due_announcements};
use uuid::Uuid;

use crate::fixtures::{build_tournament, parse_venue_time};

const NOW: &str = "2027-06-12 07:00";
const NOON: &str = "2027-06-12 12:00";

fn post_announcement(
    tournament: &mut Tournament,
    text: &str,
    send_at: Option<&str>,
) -> DomainResult<Announcement> {
    create_announcement(
        tournament,
        AnnouncementId(Uuid::nil()),
        text,
        send_at.map(parse_venue_time),
        parse_venue_time(NOW),
    )?;
    Ok(tournament.announcements[0].clone())
}

fn build_tournament_with_noon_announcement() -> Tournament {
    let mut tournament = build_tournament(1);
    post_announcement(&mut tournament, "Lunch is ready", Some(NOON)).unwrap();
    tournament
}

#[test]
fn announcement_without_send_time_is_sent_at_once() {
    let announcement = post_announcement(&mut build_tournament(1), "Lot is full", None).unwrap();
    assert_eq!(announcement.sent_at, Some(parse_venue_time(NOW)));
}

#[test]
fn announcement_with_past_send_time_is_sent_at_once() {
    let announcement = post_announcement(
        &mut build_tournament(1),
        "Lot is full",
        Some("2027-06-12 06:00"),
    )
    .unwrap();
    assert_eq!(announcement.sent_at, Some(parse_venue_time(NOW)));
}

#[test]
fn scheduled_announcement_is_not_sent_early() {
    let mut tournament = build_tournament_with_noon_announcement();
    send_due_announcements(&mut tournament, parse_venue_time("2027-06-12 11:59"));
    assert_eq!(tournament.announcements[0].sent_at, None);
}

#[test]
fn scheduled_announcement_is_sent_once() {
    let mut tournament = build_tournament_with_noon_announcement();
    send_due_announcements(&mut tournament, parse_venue_time(NOON));
    send_due_announcements(&mut tournament, parse_venue_time("2027-06-12 12:01"));
    assert_eq!(
        tournament.announcements[0].sent_at,
        Some(parse_venue_time(NOON))
    );
}

#[test]
fn announcement_over_500_characters_is_refused() {
    let expected = InputError::TextTooLong {
        field: "text".into(),
        maximum: 500,
        actual: 501,
    };
    assert_eq!(
        post_announcement(&mut build_tournament(1), &"⚾".repeat(501), None),
        Err(expected.into())
    );
}

#[test]
fn blank_announcement_is_refused() {
    let expected = InputError::BlankValue {
        field: "text".into(),
    };
    assert_eq!(
        post_announcement(&mut build_tournament(1), " \n ", None),
        Err(expected.into())
    );
}
