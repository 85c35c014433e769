mod catalogue;
mod game_length;
mod rules_fixture;
mod tiebreakers;
mod values;
