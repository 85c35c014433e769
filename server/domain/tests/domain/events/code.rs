use homestand_domain::events::{generate_event_code, parse_event_code};
use rand::SeedableRng;
use rand_pcg::Pcg64;

#[test]
fn a_generated_code_parses_in_lowercase_with_spaces() {
    let mut random_source = Pcg64::seed_from_u64(1);
    for _ in 0..100 {
        let code = generate_event_code(&mut random_source);
        let typed = format!(" {} {} ", &code[..3], &code[3..]).to_lowercase();

        assert_eq!(parse_event_code(&typed), Some(code));
    }
}

#[test]
fn text_of_another_length_or_alphabet_is_no_code() {
    for text in ["", "K7M4Q", "K7M4QXX", "ééé"] {
        assert_eq!(parse_event_code(text), None, "{text}");
    }
}
