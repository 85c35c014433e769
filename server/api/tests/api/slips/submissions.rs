use super::*;
use crate::results::game_day::build_runs;

#[tokio::test]
async fn slip_names_its_field_and_the_teams_of_its_games() {
    let day = GameDay::start_with_pool().await;
    let slip = open_slip(&day.app, &get_token(&day).await)
        .await
        .expect_success();
    let games = slip["games"].as_array().unwrap().iter();
    let names: Value = games
        .map(|game| {
            json!([
                game["homeTeamName"],
                game["awayTeamName"],
                game["stageName"]
            ])
        })
        .collect();
    assert_eq!(slip["fieldName"], "Field 1");
    assert_eq!(names, json!([["Hawks", "Owls", "Pool A"]]));
}

#[tokio::test]
async fn slip_starts_a_game() {
    let day = GameDay::start_with_pool().await;
    let path = format!("/slips/{}/starts", get_token(&day).await);
    let body = json!({"gameId": day.tournament.games[0].id});
    day.app.anonymous.post(path, body).await.expect_success();
    assert_eq!(day.get_public_result(0).await, json!(["live", null, null]));
}

#[tokio::test]
async fn acceptance_check_6_slip_score_is_public_as_unconfirmed_and_awaits_review() {
    let day = GameDay::start_with_pool().await;
    submit_score(&day, &get_token(&day).await, 0, build_runs(5, 3))
        .await
        .expect_success();
    assert_eq!(
        day.get_public_result(0).await,
        json!(["final_unconfirmed", 5, 3])
    );
    let body = day
        .director
        .get(day.build_event_path("pending-reviews"))
        .await
        .expect_success();
    assert_eq!(
        body["reviews"][0]["game"]["id"],
        json!(day.tournament.games[0].id)
    );
}

#[tokio::test]
async fn confirmation_ends_the_review() {
    let day = GameDay::start_with_pool().await;
    submit_score(&day, &get_token(&day).await, 0, build_runs(5, 3))
        .await
        .expect_success();
    day.post_action(0, "confirm", build_runs(5, 3))
        .await
        .expect_success();
    let body = day
        .director
        .get(day.build_event_path("pending-reviews"))
        .await
        .expect_success();
    assert_eq!(body["reviews"], json!([]));
}

#[tokio::test]
async fn confirmation_after_a_second_device_submits_is_refused_with_both_scores() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    submit_score(&day, &token, 0, build_runs(5, 3))
        .await
        .expect_success();
    submit_score(&day, &token, 0, build_runs(3, 5))
        .await
        .expect_success();
    let problem = day
        .post_action(0, "confirm", build_runs(5, 3))
        .await
        .expect_problem(409, "stale_score");
    assert_eq!(
        (&problem["expected"], &problem["actual"]),
        (&build_runs(5, 3), &build_runs(3, 5))
    );
    assert_eq!(
        day.get_public_result(0).await,
        json!(["final_unconfirmed", 3, 5])
    );
}

#[tokio::test]
async fn delayed_retry_on_another_instance_does_not_overwrite_its_correction() {
    let day = GameDay::start_with_pool().await;
    let second_app = day.app.start_second_instance().await;
    second_app.clock.set(day.app.state.clock.now());
    let path = format!("/slips/{}/scores", get_token(&day).await);
    for (app, home_runs, sequence) in [(&day.app, 6, 2), (&second_app, 5, 1)] {
        let body = json!({
            "gameId": day.tournament.games[0].id,
            "homeRuns": home_runs,
            "awayRuns": 3,
            "clientId": "phone",
            "sequence": sequence,
        });
        app.anonymous.post(&path, body).await.expect_success();
    }
    let stored = day.app.load_tournament(day.tournament.event.id).await;
    assert_eq!(stored.games[0].score.unwrap().home_runs, 6);
}
