use proptest::prelude::*;

use super::*;

fn describe_results(query: &str) -> Vec<String> {
    let describe = |result: SearchResult| match result.locality {
        Some(locality) => format!("{}, {}", locality.name, result.city.name),
        None => format!("{:?}", result.city),
    };
    search(query).into_iter().map(describe).collect()
}

#[track_caller]
fn assert_first_result(query: &str, expected: &str) {
    let results = describe_results(query);
    assert_eq!(
        results.first().map(String::as_str),
        Some(expected),
        "{query}: {results:?}"
    );
}

#[test]
fn finds_a_city_by_prefix() {
    assert_first_result("luck", "Lucknow, Uttar Pradesh");
    assert_first_result("लखन", "Lucknow, Uttar Pradesh");
}

#[test]
fn finds_a_city_by_its_old_name() {
    assert_first_result("Allahabad", "Prayagraj, Uttar Pradesh");
    assert_first_result("गुड़गाँव", "Gurugram, Haryana");
}

#[test]
fn finds_a_neighbourhood_by_prefix() {
    assert_first_result("koramang", "Koramangala, Bengaluru");
}

#[test]
fn ignores_spacing_case_and_punctuation() {
    assert_first_result(" GOMTINAGAR,lucknow. ", "Gomti Nagar, Lucknow");
}

#[test]
fn the_city_selects_among_namesakes() {
    assert_first_result("Indira Nagar Lucknow", "Indira Nagar, Lucknow");
    assert_first_result("Indira Nagar Bangalore", "Indiranagar, Bengaluru");
}

#[test]
fn the_city_may_come_first() {
    assert_first_result("Lucknow Indira Nagar", "Indira Nagar, Lucknow");
}

#[test]
fn the_city_may_be_unfinished() {
    assert_first_result("Indira Nagar Luc", "Indira Nagar, Lucknow");
}

#[test]
fn the_state_selects_among_namesakes() {
    assert_first_result("Bilaspur HP", "Bilaspur, Himachal Pradesh");
    assert_first_result("Aurangabad Bihar", "Aurangabad, Bihar");
}

#[test]
fn reads_a_full_address() {
    assert_first_result(
        "Gomti Nagar, Lucknow, Uttar Pradesh 226010, India",
        "Gomti Nagar, Lucknow",
    );
}

#[test]
fn finds_the_places_of_a_pin() {
    for query in ["226010", "226 010", "२२६०१०"] {
        let results = describe_results(query);
        assert!(
            results.contains(&"Gomti Nagar, Lucknow".to_owned()),
            "{results:?}"
        );
    }
}

#[test]
fn finds_a_latin_postal_name_from_devanagari() {
    assert_first_result("जुग्गौर लखनऊ", "Juggaur, Lucknow");
    assert_first_result("पिपरसंड", "Piparsand, Lucknow");
}

#[test]
fn tolerates_one_typo_in_the_neighbourhood() {
    for query in [
        "Kothrdu Pune",
        "Kotrud Pune",
        "Kothruud Pune",
        "Lothrud Pune",
    ] {
        assert_first_result(query, "Kothrud, Pune");
    }
}

#[test]
fn tolerates_one_typo_in_the_city() {
    assert_first_result("Indira Nagar Lukcnow", "Indira Nagar, Lucknow");
}

#[test]
fn finds_a_place_in_a_satellite_of_the_named_metro() {
    assert_first_result("Vashi Mumbai", "Vashi, Navi Mumbai");
}

#[test]
fn returns_the_city_for_an_unknown_neighbourhood() {
    assert_first_result("Zebra Meadows Lucknow", "Lucknow, Uttar Pradesh");
}

#[test]
fn returns_nothing_for_text_without_letters_or_digits() {
    assert!(search("%_ ,,").is_empty());
}

#[test]
fn a_prefix_outranks_a_similar_sounding_name() {
    assert_first_result("Gomti", "Gomti Nagar, Lucknow");
}

#[test]
fn leaves_out_weak_matches_beside_a_good_one() {
    assert_eq!(
        describe_results("Hazratganj Lucknow"),
        ["Hazratganj, Lucknow"]
    );
}

#[test]
fn does_not_split_a_name_that_contains_a_city() {
    let results = describe_results("Greater Noida");
    assert!(
        results
            .iter()
            .all(|result| result.contains("Greater Noida")),
        "{results:?}"
    );
}

#[test]
fn lists_the_cities_of_a_state() {
    assert_first_result("उत्तर प्रदेश", "Lucknow, Uttar Pradesh");
}

#[test]
fn finds_a_neighbourhood_before_unknown_words() {
    assert_first_result("Koramangala 5th Block", "Koramangala, Bengaluru");
}

#[test]
fn prefers_the_city_to_a_longer_sector_number() {
    assert_first_result("Sector 10 Noida", "Noida, Uttar Pradesh");
}

#[test]
fn a_number_is_never_a_typo() {
    assert_eq!(
        Name::parse("Sector 62").score_match(&Name::parse("Sector 63")),
        None
    );
}

#[test]
fn a_direction_is_never_a_typo() {
    assert_eq!(
        Name::parse("अंधेरी पश्चिम").score_match(&Name::parse("Andheri East")),
        None
    );
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 32, ..crate::text::build_seeded_config() })]

    #[test]
    fn finds_a_locality_by_its_name_city_and_pin(index in 0..160_000_usize) {
        let place = Gazetteer::get().places().nth(index).unwrap();
        prop_assume!(place.locality.name != place.city.name);
        let query = format!("{} {} {}", place.locality.name, place.city.name, place.locality.pin);

        let expected = format!("{}, {}", place.locality.name, place.city.name);
        prop_assert!(describe_results(&query).contains(&expected), "{query}");
    }

    #[test]
    fn any_text_gives_a_bounded_list(query in "\\PC{0,20}( [a-z0-9क-ह]{1,6}){0,5}") {
        prop_assert!(search(&query).len() <= MAX_RESULT_COUNT);
    }
}
