use proptest::prelude::*;

use super::*;

fn compare_names(left: &str, right: &str) -> f64 {
    measure_similarity(&romanize(&normalize(left)), &romanize(&normalize(right)))
}

fn find_phrases(phrases: &[&'static str], text: &str) -> Vec<&'static str> {
    let mut index = PhraseIndex::default();
    for &phrase in phrases {
        index.insert(phrase, phrase);
    }
    let text = TokenizedText::new(text);
    index.find_all(&text).map(|found| found.values[0]).collect()
}

const SAME_NAMES: [(&str, &str); 16] = [
    ("Gomti Nagar", "गोमतीनगर"),
    ("Hazratganj", "हज़रतगंज"),
    ("Jhotwara", "झोटवाड़ा"),
    ("Vijayawada", "विजयवाड़ा"),
    ("Charbagh", "चारबाग"),
    ("Ashiana", "आशियाना"),
    ("Chowk", "चौक"),
    ("Laxmi Nagar", "लक्ष्मी नगर"),
    ("Vigyan Nagar", "विज्ञान नगर"),
    ("Chembur", "चेंबूर"),
    ("Goregaon", "गोरेगांव"),
    ("Indore", "इंदौर"),
    ("Green Park", "ग्रीन पार्क"),
    ("Ballygunge", "बालीगंज"),
    ("Malleswaram", "Malleshwaram"),
    ("Thiruvanmiyur", "Tiruvanmiyur"),
];

#[test]
fn normalization_removes_case_accents_and_punctuation() {
    assert_eq!(normalize("  Café-Road,\u{a0}PUNE! "), "cafe road pune");
}

#[test]
fn normalization_removes_precomposed_and_combining_nukta() {
    assert_eq!(normalize("ह\u{95b}रत हज\u{93c}रत"), "हजरत हजरत");
}

#[test]
fn zero_width_characters_do_not_split_a_word() {
    assert_eq!(normalize("क\u{200d}िद\u{200b}वई"), "किदवई");
}

#[test]
fn nasal_variants_have_one_spelling() {
    assert_eq!(normalize("लाइन्स गाँधी चम्पा"), normalize("लाइंस गांधी चंपा"));
}

#[test]
fn a_number_is_a_separate_word_in_ascii_digits() {
    assert_eq!(normalize("सेक्टर६२ Sector15A"), "सेक्टर 62 sector 15a");
}

#[test]
fn tokens_record_the_original_case() {
    let text = TokenizedText::new("UP Police act में");
    let cases: Vec<_> = text.tokens().iter().map(|token| token.case).collect();
    let expected = [
        LetterCase::Upper,
        LetterCase::Capitalized,
        LetterCase::Lower,
        LetterCase::Caseless,
    ];
    assert_eq!(cases, expected);
}

#[test]
fn a_full_stop_after_an_initial_does_not_end_the_sentence() {
    let text = TokenizedText::new("T. Nagar. Next");
    assert_eq!(text.get_separator(1), Separator::Space);
    assert_eq!(text.get_separator(2), Separator::Stop);
}

#[test]
fn spellings_of_one_name_share_a_key() {
    for (left, right) in SAME_NAMES {
        assert_eq!(
            build_phonetic_key(&normalize(left)),
            build_phonetic_key(&normalize(right)),
            "{left}"
        );
    }
}

#[test]
fn spellings_of_one_name_are_similar() {
    for (left, right) in SAME_NAMES {
        let similarity = compare_names(left, right);
        assert!(similarity >= 0.88, "{left}: {similarity}");
    }
}

#[test]
fn different_words_with_the_same_consonants_are_dissimilar() {
    for (left, right) in [
        ("Saket", "सकते"),
        ("Sigra", "सागर"),
        ("Rohini", "रहने"),
        ("Jayanagar", "Vijayanagar"),
    ] {
        let similarity = compare_names(left, right);
        assert!(similarity < 0.85, "{left}: {similarity}");
    }
}

#[test]
fn repeated_digits_stay_in_the_key() {
    assert_ne!(
        build_phonetic_key("sector 11"),
        build_phonetic_key("sector 1")
    );
}

#[test]
fn initials_are_spelled_by_letter_name() {
    assert_eq!(spell_initials("lda").as_deref(), Some("एलडीए"));
}

#[test]
fn an_ordinary_word_is_not_parsed_as_initials() {
    assert_eq!(parse_initials("सीता"), None);
}

#[test]
fn a_phrase_matches_whole_words_only() {
    assert!(find_phrases(&["Agra"], "Agrasen Chowk").is_empty());
}

#[test]
fn the_longest_phrase_wins() {
    let found = find_phrases(&["Mumbai", "Navi Mumbai"], "Rain in Navi Mumbai");
    assert_eq!(found, ["Navi Mumbai"]);
}

#[test]
fn spacing_is_ignored_in_long_phrases_only() {
    let found = find_phrases(&["Raebareli", "Goa"], "Go a mile to Rae Bareli");
    assert_eq!(found, ["Raebareli"]);
}

#[test]
fn a_phrase_does_not_cross_a_comma() {
    assert!(find_phrases(&["power cut"], "In power, cut taxes").is_empty());
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn any_text_has_a_key(text in "\\PC{0,40}|[\u{900}-\u{97f} a-z.]{0,40}") {
        prop_assert!(!build_phonetic_key(&normalize(&text)).contains(' '));
    }

    #[test]
    fn normalization_is_idempotent(text in "[\u{900}-\u{97f}a-zA-Z0-9 .,-]{0,40}") {
        let normalized = normalize(&text);
        prop_assert_eq!(normalize(&normalized), normalized);
    }

    #[test]
    fn similarity_is_symmetric(left in "[a-zAEDN]{0,12}", right in "[a-zAEDN]{0,12}") {
        prop_assert_eq!(measure_similarity(&left, &right), measure_similarity(&right, &left));
    }

    #[test]
    fn a_spelling_is_identical_to_itself(spelling in "[a-zAEDN]{0,12}") {
        prop_assert_eq!(measure_similarity(&spelling, &spelling), 1.0);
    }

    #[test]
    fn spelled_initials_parse_back(initials in "[a-z]{1,6}") {
        let spelled = spell_initials(&initials).unwrap();
        prop_assert_eq!(parse_initials(&spelled), Some(initials));
    }
}
