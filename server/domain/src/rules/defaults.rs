//! Common practice, used wherever neither the director nor the preset gives a value.

use super::{
    AfterSeparation, Criterion, HomeTeamMethod, PresetValue, PrimaryOrder, RuleKey, RuleValue,
    RunRuleThreshold, Separation, TiebreakerProcedure, TiebreakerSources, TiebreakerStep,
    ValueSource,
};

/// The age whose defaults apply to a division without an age.
pub const DEFAULT_AGE: u8 = 12;
pub const DEFAULT_INNINGS: u8 = 6;
pub const DEFAULT_FORFEIT_RUNS: u8 = 7;
/// The game length that the scheduler reserves when the rules set no time limit.
pub const UNTIMED_GAME_MINUTES: u16 = 120;

/// Returns one value per age range, and none for field dimensions, which vary too much.
pub fn build_default_values(key: RuleKey) -> Vec<PresetValue> {
    let value = match key {
        RuleKey::Innings => return build_default_innings(),
        RuleKey::TimeLimitMinutes => RuleValue::TimeLimitMinutes(Some(90)),
        RuleKey::RunRule => RuleValue::RunRule(
            [(15, 3), (10, 4), (8, 5)]
                .map(|(run_lead, after_inning)| RunRuleThreshold {
                    run_lead,
                    after_inning,
                })
                .to_vec(),
        ),
        RuleKey::ExtraInnings => RuleValue::ExtraInnings(
            "Pool games can end in a tie. Bracket games go on until one team wins.".to_owned(),
        ),
        RuleKey::ForfeitRuns => RuleValue::ForfeitRuns(DEFAULT_FORFEIT_RUNS),
        RuleKey::PoolHomeTeam => RuleValue::PoolHomeTeam(HomeTeamMethod::CoinFlip),
        RuleKey::BracketHomeTeam => RuleValue::BracketHomeTeam(HomeTeamMethod::HigherSeed),
        RuleKey::PitchingDistanceFeet | RuleKey::BaseDistanceFeet => return Vec::new(),
    };
    vec![PresetValue::for_all_ages(value, ValueSource::Default)]
}

fn build_default_innings() -> Vec<PresetValue> {
    let build_value =
        |innings| PresetValue::for_all_ages(RuleValue::Innings(innings), ValueSource::Default);
    vec![
        PresetValue {
            max_age: Some(12),
            ..build_value(DEFAULT_INNINGS)
        },
        PresetValue {
            min_age: Some(13),
            ..build_value(7)
        },
    ]
}

pub fn build_default_procedure() -> TiebreakerProcedure {
    let criteria = [
        Criterion::HeadToHead,
        Criterion::RunsAllowed,
        Criterion::RunsScored,
        Criterion::CoinFlip,
    ];
    TiebreakerProcedure {
        primary_order: PrimaryOrder::WinPercentage,
        steps: criteria.map(TiebreakerStep::new).to_vec(),
        separation: Separation::WholeGroup,
        after_separation: AfterSeparation::Restart,
    }
}

pub fn build_default_sources() -> TiebreakerSources {
    TiebreakerSources {
        primary_order: ValueSource::Default,
        steps: ValueSource::Default,
        separation: ValueSource::Default,
        after_separation: ValueSource::Default,
        unstated_step_options: Vec::new(),
    }
}
