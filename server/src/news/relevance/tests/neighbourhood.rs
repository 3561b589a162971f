use proptest::prelude::*;

use super::get_city;
use crate::news::relevance::{NeighbourhoodMatcher, PreparedHeadline};
use crate::text::{AnalyzedText, build_seeded_config};

/// A city without curated neighbourhoods, so that only the typed label can match.
const SMALL_CITY: &str = "Sirohi";

fn is_match_in(city: &str, label: &str, title: &str) -> bool {
    let headline = PreparedHeadline::new(&AnalyzedText::new(title, ""));
    NeighbourhoodMatcher::new(label, get_city(city)).is_match(&headline)
}

fn is_match(label: &str, title: &str) -> bool {
    is_match_in(SMALL_CITY, label, title)
}

#[test]
fn an_english_label_matches_hindi_text() {
    assert!(is_match("Shanti Nagar", "शांतिनगर में मेला"));
}

#[test]
fn a_hindi_label_matches_english_text() {
    assert!(is_match("शांतिनगर", "Fair in Shanti Nagar"));
}

#[test]
fn a_loanword_matches_its_hindi_spelling() {
    assert!(is_match("College Road", "कॉलेज रोड पर मेला"));
}

#[test]
fn initials_match_their_hindi_spelling() {
    assert!(is_match("M.G. Road", "एमजी रोड पर मेला"));
}

#[test]
fn repeated_initials_match_with_or_without_dots() {
    assert!(is_match("KK Nagar", "Fair in K.K. Nagar"));
}

#[test]
fn a_full_name_matches_its_initials() {
    assert!(is_match("Subhash Chandra Road", "Fair on SC Road"));
}

#[test]
fn a_gazetteer_alias_matches() {
    assert!(is_match_in("Kolkata", "Salt Lake", "Fair in Bidhannagar"));
}

#[test]
fn the_summary_is_searched() {
    let headline =
        PreparedHeadline::new(&AnalyzedText::new("Fair opens", "It is in Shanti Nagar."));
    assert!(NeighbourhoodMatcher::new("Shanti Nagar", get_city(SMALL_CITY)).is_match(&headline));
}

#[test]
fn the_city_in_a_label_is_ignored() {
    assert!(is_match("Shanti Nagar, Sirohi", "Fair in Shanti Nagar"));
}

#[test]
fn a_label_that_is_only_the_city_matches_nothing() {
    assert!(!is_match("Sirohi", "Fair in Sirohi"));
}

#[test]
fn an_empty_label_matches_nothing() {
    assert!(!is_match(" , ", "Fair opens"));
}

#[test]
fn part_of_a_word_does_not_match() {
    assert!(!is_match("Jayanagar", "Fair in Vijayanagar"));
}

#[test]
fn the_end_of_another_name_does_not_match() {
    assert!(!is_match("Chowk", "Fair in Chandni Chowk"));
}

#[test]
fn lower_case_words_do_not_match() {
    assert!(!is_match("Model Town", "Village to become a model town"));
}

#[test]
fn a_name_does_not_end_inside_a_known_phrase() {
    assert!(!is_match(
        "Pragati Nagar",
        "काम में प्रगति नगर निगम के लिए चुनौती"
    ));
}

#[test]
fn a_name_does_not_end_with_a_function_word() {
    assert!(!is_match("Salkia", "दस साल की बच्ची"));
}

#[test]
fn a_short_name_needs_the_grammar_of_a_place_in_the_other_script() {
    assert!(is_match("Nikol", "निकोल में मेला"));
    assert!(!is_match("Nikol", "जुलूस निकल पड़ा"));
}

#[test]
fn a_known_hindi_spelling_rules_out_words_that_sound_alike() {
    assert!(!is_match_in("Ranchi", "Hatia", "हत्या में दो गिरफ्तार"));
}

#[test]
fn a_city_is_not_a_misspelling_of_the_label() {
    assert!(!is_match("Khanpur", "Fair in Kanpur"));
}

#[test]
fn a_common_word_does_not_match_in_its_other_sense() {
    assert!(!is_match_in(
        "Lucknow",
        "Ashiyana",
        "हर परिवार का आशियाना बनेगा"
    ));
}

#[test]
fn the_opposite_direction_does_not_match() {
    assert!(!is_match("Andheri West", "Fair in Andheri (E)"));
    assert!(!is_match("Andheri West", "अंधेरी पूर्व में मेला"));
}

#[test]
fn a_name_without_a_direction_matches_either_side() {
    assert!(is_match("Andheri West", "Fair in Andheri"));
}

#[test]
fn a_leading_direction_is_part_of_the_name() {
    assert!(!is_match("South Extension", "Fair in Noida Extension"));
}

#[test]
fn a_list_of_sectors_matches_each() {
    assert!(is_match("Sector 8", "Fair in Sector 7, 8 and 9"));
}

#[test]
fn a_count_after_a_sector_is_not_a_sector() {
    assert!(!is_match("Sector 8", "Fire in Sector 7, 8 hurt"));
}

#[test]
fn a_name_and_its_sector_match_in_either_order() {
    assert!(is_match("Dwarka Sector 6", "Fair in Sector 6, Dwarka"));
}

#[test]
fn a_roman_numeral_matches_its_number() {
    assert!(is_match("Phase 2", "Fair in Phase II"));
}

#[test]
fn a_text_beyond_the_offset_limit_is_searched_from_its_start() {
    let title = format!("Fair in Shanti Nagar {}", "word ".repeat(20_000));
    assert!(is_match("Shanti Nagar", &title));
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn a_sector_matches_only_its_own_number(label in 1..130u32, other in 1..130u32) {
        let label_text = format!("Sector {label}");
        for number in [label, other, label * 10 + 2] {
            let is_found = is_match(&label_text, &format!("सेक्टर-{number} में मेला"));
            prop_assert_eq!(is_found, number == label);
        }
    }

    #[test]
    fn spacing_does_not_matter(name in "[KLMP][aiu][lnt][aiu][lnt]") {
        let (spaced, joined) = (format!("{name} Nagar"), format!("Fair in {name}nagar"));
        prop_assert!(is_match(&spaced, &joined));
    }

    #[test]
    fn any_label_can_be_matched_against_any_title(
        label in "((Sector|West|E|5|Sirohi|नगर|के|\\PC)[ ,(-]?){0,6}",
        title in "((Sectors?|West|and|5|Old|Chowk|नगर|निगम|\\PC)[ ,(:-]?){0,12}",
    ) {
        prop_assert_eq!(is_match(&label, &title), is_match(&format!(" {label} "), &title));
    }
}
