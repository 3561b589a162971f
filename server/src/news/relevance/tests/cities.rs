use proptest::prelude::*;

use super::get_city;
use crate::news::relevance::{Origin, find_cities};
use crate::text::{AnalyzedText, build_seeded_config};

const NO_CITY: [&str; 0] = [];

fn find_names(title: &str, summary: &str, origin: Origin<'_>) -> Vec<&'static str> {
    let cities = find_cities(&AnalyzedText::new(title, summary), &origin);
    cities.into_iter().map(|city| city.name).collect()
}

fn build_origin(feed_city: &str) -> Origin<'static> {
    Origin {
        feed_city: Some(get_city(feed_city)),
        ..Origin::default()
    }
}

fn find_in_city_feed(feed_city: &str, title: &str) -> Vec<&'static str> {
    find_names(title, "", build_origin(feed_city))
}

fn find_in_national_feed(title: &str) -> Vec<&'static str> {
    find_names(title, "", Origin::default())
}

#[test]
fn a_distant_town_moves_a_story_to_its_district() {
    assert_eq!(
        find_in_city_feed("Chennai", "Two injured near Pollachi"),
        ["Coimbatore"]
    );
}

#[test]
fn a_nearby_town_leaves_a_story_with_its_feed() {
    assert_eq!(
        find_in_city_feed("Chennai", "Two injured near Poonamallee"),
        ["Chennai"]
    );
}

#[test]
fn a_news_agency_dateline_is_not_the_venue() {
    let summary = "New Delhi, Jan 9 (PTI) The talks ended late on Saturday.";
    assert_eq!(
        find_names("Talks end without a deal", summary, Origin::default()),
        NO_CITY
    );
}

#[test]
fn a_story_without_evidence_belongs_to_its_feed() {
    assert_eq!(
        find_in_city_feed("Pune", "Library extends its hours"),
        ["Pune"]
    );
}

#[test]
fn a_story_without_evidence_or_feed_belongs_nowhere() {
    assert_eq!(find_in_national_feed("Library extends its hours"), NO_CITY);
}

#[test]
fn a_city_is_found_by_its_old_name() {
    assert_eq!(find_in_national_feed("Poona gets a new library"), ["Pune"]);
}

#[test]
fn a_hindi_city_name_may_have_another_vowel_length() {
    assert_eq!(find_in_national_feed("गुरूग्राम में नई लाइब्रेरी"), ["Gurugram"]);
}

#[test]
fn a_longer_name_hides_the_city_inside_it() {
    assert_eq!(
        find_in_national_feed("New library in Greater Noida"),
        ["Greater Noida"]
    );
}

#[test]
fn another_venue_overrides_the_desk_prefix() {
    let title = "Agra News: मथुरा में नई लाइब्रेरी";
    assert_eq!(find_in_city_feed("Agra", title), ["Mathura"]);
}

#[test]
fn a_home_town_does_not_override_the_desk_prefix() {
    let title = "Agra News: मथुरा के युवक की जेब कटी";
    assert_eq!(find_in_city_feed("Agra", title), ["Agra"]);
}

#[test]
fn a_possessive_before_a_location_is_a_venue() {
    let title = "Agra News: मथुरा के सदर बाजार में चोरी";
    assert_eq!(find_in_city_feed("Agra", title), ["Mathura"]);
}

#[test]
fn a_destination_does_not_override_the_feed() {
    assert_eq!(
        find_in_city_feed("Patna", "New flight to Jaipur"),
        ["Patna"]
    );
}

#[test]
fn a_road_named_after_a_city_is_not_that_city() {
    assert_eq!(find_in_national_feed("Crash on Jaipur Road"), NO_CITY);
}

#[test]
fn a_police_station_named_like_a_city_is_not_that_city() {
    assert_eq!(find_in_city_feed("Agra", "मथुरा थाने में शिकायत"), ["Agra"]);
}

#[test]
fn listed_cities_share_a_venue_marker() {
    assert_eq!(
        find_in_national_feed("Rain in Agra and Mathura"),
        ["Agra", "Mathura"]
    );
}

#[test]
fn a_locality_named_like_another_city_stays_in_its_feed() {
    assert_eq!(
        find_in_city_feed("Ghaziabad", "Theft in Kaushambi"),
        ["Ghaziabad"]
    );
}

#[test]
fn namesakes_are_told_apart_by_state() {
    let text = AnalyzedText::new("New college in Bihar's Aurangabad", "");
    assert_eq!(find_cities(&text, &Origin::default())[0].state, "Bihar");
}

#[test]
fn a_common_word_is_not_a_city() {
    assert_eq!(find_in_national_feed("चोर पकड़ा गया"), NO_CITY);
}

#[test]
fn a_common_word_with_a_venue_marker_is_a_city() {
    assert_eq!(find_in_national_feed("बिहार के गया में चोरी"), ["Gaya"]);
}

#[test]
fn words_of_the_other_sense_cancel_a_venue_marker() {
    assert_eq!(find_in_national_feed("मंडी में आलू की आवक बढ़ी"), NO_CITY);
}

#[test]
fn a_name_after_a_personal_title_is_not_a_city() {
    assert_eq!(find_in_national_feed("Dr Guna wins award"), NO_CITY);
}

#[test]
fn a_first_name_is_not_a_city() {
    assert_eq!(find_in_national_feed("Sagar Mehta wins award"), NO_CITY);
}

#[test]
fn a_team_is_not_its_city() {
    assert_eq!(
        find_in_city_feed("Mumbai", "Mumbai Indians name a captain"),
        NO_CITY
    );
}

#[test]
fn a_high_court_is_not_its_city() {
    let title = "Patna High Court hears plea on Gaya landfill";
    assert_eq!(find_in_national_feed(title), ["Gaya"]);
}

#[test]
fn a_civic_body_is_found_in_its_hindi_spelling() {
    assert_eq!(find_in_national_feed("बीबीएमपी का बजट पेश"), ["Bengaluru"]);
}

#[test]
fn a_shared_abbreviation_belongs_to_the_feed() {
    assert_eq!(find_in_city_feed("Bhopal", "BMC raises fees"), ["Bhopal"]);
}

#[test]
fn an_abbreviation_must_be_in_capitals() {
    assert_eq!(find_in_national_feed("Best buses of the year"), NO_CITY);
}

#[test]
fn a_unique_neighbourhood_implies_its_city() {
    assert_eq!(
        find_in_national_feed("Velachery gets a library"),
        ["Chennai"]
    );
}

#[test]
fn a_neighbourhood_of_several_cities_implies_none() {
    assert_eq!(find_in_national_feed("Theft in Civil Lines"), NO_CITY);
}

#[test]
fn state_news_is_dropped_from_a_city_feed() {
    assert_eq!(
        find_in_city_feed("Lucknow", "U.P. revises school calendar"),
        NO_CITY
    );
}

#[test]
fn an_incident_under_a_state_prefix_is_local() {
    assert_eq!(
        find_in_city_feed("Agra", "UP: चोरी का आरोपी गिरफ्तार"),
        ["Agra"]
    );
}

#[test]
fn a_locality_outweighs_national_cues() {
    let title = "Supreme Court and Parliament staff play IPL-style T20 in Karol Bagh";
    assert_eq!(find_in_city_feed("Delhi", title), ["Delhi"]);
}

#[test]
fn a_bureau_dateline_alone_is_not_local() {
    let summary = "NEW DELHI: The order takes effect soon.";
    assert_eq!(
        find_names("Fees revised", summary, Origin::default()),
        NO_CITY
    );
}

#[test]
fn a_bureau_dateline_with_a_local_cue_is_local() {
    let summary = "NEW DELHI: The mayor signed the order.";
    assert_eq!(
        find_names("Fees revised", summary, Origin::default()),
        ["Delhi"]
    );
}

#[test]
fn a_dateline_overrides_the_desk_prefix() {
    let cities = find_names(
        "Agra News: मेला शुरू",
        "मथुरा। मेला दस दिन चलेगा।",
        build_origin("Agra"),
    );
    assert_eq!(cities, ["Mathura"]);
}

#[test]
fn the_section_of_the_link_overrides_the_feed() {
    let origin = Origin {
        link: "https://news.example/uttar-pradesh/mathura/fair-opens",
        ..build_origin("Agra")
    };
    assert_eq!(find_names("Fair opens", "", origin), ["Mathura"]);
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn any_item_has_at_most_three_distinct_cities(
        title in "((Agra|Pune|Kota|Patna|आगरा|गया|के|में|in|s|News|Road|UP|\\PC)[ ,:.'-]?){0,14}",
        summary in "((Delhi|दिल्ली|का|और|east|BMC|\\PC)[ ,:।(]?){0,10}",
        link in "(https://a.example/)?\\PC{0,20}",
    ) {
        let mut names = find_names(&title, &summary, Origin { link: &link, ..build_origin("Agra") });
        let count = names.len();
        names.sort_unstable();
        names.dedup();
        prop_assert!(count <= 3 && names.len() == count);
    }

    #[test]
    fn a_city_inside_a_longer_word_is_not_found(suffix in "[qxz]{1,4}") {
        prop_assert_eq!(find_in_national_feed(&format!("Fair in Agra{suffix}")), NO_CITY);
    }
}
