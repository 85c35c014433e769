use homestand_domain::errors::InputError;
use homestand_domain::text::{build_comparison_key, parse_name, parse_paragraphs};

#[test]
fn name_loses_surrounding_and_repeated_whitespace() {
    assert_eq!(
        parse_name("name", " Blue\u{a0}\n Sox ").unwrap(),
        "Blue Sox"
    );
}

#[test]
fn whitespace_only_name_is_blank() {
    let expected = InputError::BlankValue {
        field: "name".into(),
    };
    assert_eq!(parse_name("name", " \t"), Err(expected.into()));
}

#[test]
fn name_length_is_counted_in_characters() {
    let expected = InputError::TextTooLong {
        field: "name".into(),
        maximum: 100,
        actual: 101,
    };
    assert_eq!(parse_name("name", &"é".repeat(101)), Err(expected.into()));
}

#[test]
fn paragraphs_keep_their_line_breaks() {
    assert_eq!(
        parse_paragraphs("text", "North lot \r\n\r\nEast gate\n", 50).unwrap(),
        "North lot\n\nEast gate"
    );
}

#[test]
fn comparison_key_ignores_case_accents_and_spacing() {
    assert_eq!(
        build_comparison_key(" ÁGUILAS  A’s"),
        build_comparison_key("aguilas a's")
    );
}
