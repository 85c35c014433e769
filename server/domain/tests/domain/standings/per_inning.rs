use homestand_domain::rules::Criterion::*;
use homestand_domain::rules::*;
use homestand_domain::standings::{AssumedInnings, ComparisonOutcome};

use super::pool_fixture::*;

/// A and B each defeat C 12-6, with the given `[winner, loser]` defensive outs.
fn build_pool(step: TiebreakerStep, outs_by_game: [Option<[u8; 2]>; 2]) -> PoolFixture {
    let mut pool = PoolFixture::new(&["A 12-6 C", "B 12-6 C"]);
    for (game, outs) in pool.tournament.games.iter_mut().zip(outs_by_game) {
        if let Some(outs) = outs {
            set_defensive_outs(game, outs);
        }
    }
    pool.set_steps(&[step]);
    pool
}

fn build_ratio_step(basis: InningBasis) -> TiebreakerStep {
    TiebreakerStep {
        inning_basis: Some(basis),
        ..TiebreakerStep::new(RunsAllowedRatio)
    }
}

#[test]
fn ratio_counts_each_out_as_a_third_of_an_inning() {
    let pool = build_pool(
        build_ratio_step(InningBasis::Outs),
        [Some([16, 15]), Some([18, 15])],
    );

    assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
    assert_eq!(pool.list_first_values(), [1.0, 1.125]);
}

#[test]
fn whole_innings_basis_rounds_a_partial_inning_up() {
    let pool = build_pool(
        build_ratio_step(InningBasis::WholeInnings),
        [Some([16, 15]), Some([18, 15])],
    );

    assert_eq!(pool.list_first_values(), [1.0, 1.0]);
}

#[test]
fn regulation_basis_counts_extra_innings_but_not_a_short_game() {
    let pool = build_pool(
        build_ratio_step(InningBasis::Regulation),
        [Some([12, 9]), Some([24, 22])],
    );

    assert_eq!(pool.list_first_values(), [0.75, 1.0]);
}

#[test]
fn runs_scored_ratio_divides_by_the_outs_of_the_opponent() {
    let pool = build_pool(
        TiebreakerStep::new(RunsScoredRatio),
        [Some([18, 18]), Some([18, 12])],
    );

    assert_eq!(pool.list_first_values(), [3.0, 2.0]);
}

#[test]
fn game_without_outs_counts_as_the_regulation_innings_of_the_division() {
    let mut pool = build_pool(build_ratio_step(InningBasis::Outs), [None, Some([18, 15])]);
    set_rule_value(&mut pool.tournament, None, RuleValue::Innings(4)).unwrap();

    assert_eq!(pool.list_first_values(), [1.0, 1.5]);
}

#[test]
fn trace_reports_games_without_outs() {
    let pool = build_pool(build_ratio_step(InningBasis::Outs), [None, Some([18, 15])]);

    let expected = AssumedInnings {
        game_count: 1,
        innings_per_game: 6,
    };
    assert_eq!(pool.get_first_comparison().assumed_innings, Some(expected));
}

#[test]
fn trace_reports_no_assumption_when_every_game_has_outs() {
    let pool = build_pool(build_ratio_step(InningBasis::Outs), [Some([18, 15]); 2]);

    assert_eq!(pool.get_first_comparison().assumed_innings, None);
}

#[test]
fn zero_outs_skip_the_step() {
    let pool = build_pool(build_ratio_step(InningBasis::Outs), [Some([0, 0]), None]);

    assert_eq!(
        pool.get_first_comparison().outcome,
        ComparisonOutcome::MissingGames
    );
}
