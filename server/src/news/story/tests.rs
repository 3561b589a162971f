use chrono::DateTime;
use proptest::prelude::*;

use super::*;
use crate::places::Gazetteer;
use crate::text::{AnalyzedText, build_seeded_config};

const FIRE: &str = "Fire guts warehouse in Aliganj";
const SAME_FIRE: &str = "Blaze at Aliganj godown";

fn build_report(text: &str, publisher: &str, delay: TimeDelta) -> Report {
    let (title, summary) = text.split_once('|').unwrap_or((text, ""));
    let city = Gazetteer::get().resolve_city("Lucknow", None).unwrap();
    Report::new(
        &AnalyzedText::new(title, summary),
        city,
        publisher,
        DateTime::UNIX_EPOCH + delay,
    )
}

fn is_merged_with(first: &str, second: Report) -> bool {
    let mut index = StoryIndex::default();
    index.insert(build_report(first, "Daily", TimeDelta::zero()), ());
    index.find_story(&second).is_some()
}

/// Each text is a title, optionally followed by `|` and a summary.
fn is_merged(first: &str, second: &str) -> bool {
    is_merged_with(first, build_report(second, "Herald", TimeDelta::hours(1)))
}

#[test]
fn synonyms_at_one_location_merge() {
    assert!(is_merged(FIRE, SAME_FIRE));
}

#[test]
fn hindi_reports_merge_despite_prefix_and_spacing() {
    assert!(is_merged(
        "गोमती नगर में गोदाम में आग",
        "Lucknow News: गोमतीनगर के गोदाम में अग्निकांड"
    ));
}

#[test]
fn different_locations_do_not_merge() {
    assert!(!is_merged(FIRE, "Fire guts warehouse in Chinhat"));
}

#[test]
fn different_locations_in_the_summaries_do_not_merge() {
    let title = "Ancient banyan uprooted overnight";
    assert!(!is_merged(
        &format!("{title}|It stood in Aliganj."),
        &format!("{title}|It stood in Chinhat.")
    ));
}

#[test]
fn different_vehicles_at_one_location_do_not_merge() {
    assert!(!is_merged(
        "Truck kills cyclist in Aliganj",
        "Bus kills cyclist in Aliganj"
    ));
}

#[test]
fn different_amounts_without_a_location_do_not_merge() {
    assert!(!is_merged(
        "Banker loses Rs 40 lakh in parcel scam",
        "Banker loses Rs 15 lakh in parcel scam"
    ));
}

#[test]
fn amounts_that_share_only_their_zeros_do_not_merge() {
    assert!(!is_merged(
        "Vigilance nabs clerk for Rs 20,000 bribe",
        "Vigilance nabs surveyor for Rs 5,000 bribe"
    ));
}

#[test]
fn a_rising_toll_at_one_location_merges() {
    assert!(is_merged(
        "Two killed in Aliganj wall collapse",
        "Five dead in Aliganj wall collapse"
    ));
}

#[test]
fn a_verb_spelled_like_a_city_is_no_shared_location() {
    assert!(!is_merged(
        "बाबू 5 हजार रिश्वत लेते पकड़ा गया",
        "जेई 30 हजार रिश्वत लेते पकड़ा गया"
    ));
}

#[test]
fn different_kinds_of_event_at_one_location_do_not_merge() {
    assert!(!is_merged(
        "Two killed in Aliganj fire",
        "Two killed in Aliganj crash"
    ));
}

#[test]
fn one_shared_word_does_not_join_different_kinds_of_event() {
    assert!(!is_merged(
        "Diamond polishers fall ill in Aliganj",
        "Diamonds stolen in Aliganj"
    ));
}

#[test]
fn a_location_and_an_event_alone_do_not_join_dissimilar_titles() {
    assert!(!is_merged(
        "Export firm's brass ingots stolen in Aliganj",
        "Servant steals savings, passport, laptop in Aliganj"
    ));
}

#[test]
fn a_numbered_sector_is_a_location() {
    assert!(is_merged(
        "Car rams workers in Sector 94",
        "Labourers hurt in Sector 94 crash"
    ));
}

#[test]
fn different_premises_at_one_location_do_not_merge() {
    assert!(!is_merged(FIRE, "Fire at Aliganj restaurant"));
}

#[test]
fn branches_of_one_site_in_different_locations_do_not_merge() {
    assert!(!is_merged(
        "Fire at Apex hospital in Aliganj",
        "Fire at Apex hospital in Chinhat"
    ));
}

#[test]
fn an_unlisted_verb_form_names_its_event() {
    assert!(is_merged(
        "Aliganj shops bulldozed",
        "Civic body bulldozes Aliganj stores"
    ));
}

#[test]
fn the_name_of_a_site_is_a_shared_location() {
    assert!(is_merged(
        "Pakka bridge to be closed",
        "Police to shut Pakka bridge"
    ));
}

#[test]
fn sites_with_different_names_do_not_merge() {
    assert!(!is_merged(
        "Apex hospital sealed, patients shifted",
        "Sahara hospital sealed, patients shifted"
    ));
}

#[test]
fn a_duration_does_not_conflict_with_an_amount() {
    assert!(is_merged(
        "Metro fares hiked after 6 years",
        "Metro fares go up by Rs 10"
    ));
}

#[test]
fn wordings_of_one_water_cut_merge() {
    assert!(is_merged(
        "Pipeline replacement to stop water supply in Gomti Nagar tomorrow",
        "No water supply in Gomti Nagar for six hours tomorrow as main pipeline is replaced"
    ));
}

#[test]
fn generic_titles_do_not_merge() {
    assert!(!is_merged(
        "Man killed in road accident",
        "Youth dies in road crash"
    ));
}

#[test]
fn similar_titles_of_one_publisher_do_not_merge() {
    let second = build_report(
        "Fire at Aliganj godown sparks insurance row",
        "Daily",
        TimeDelta::hours(1),
    );
    assert!(!is_merged_with(FIRE, second));
}

#[test]
fn editions_of_a_daily_column_do_not_merge() {
    let title = "Vegetable, fruit, grain and spice prices on March";
    let second = build_report(&format!("{title} 3"), "Daily", TimeDelta::hours(23));
    assert!(!is_merged_with(&format!("{title} 2"), second));
}

#[test]
fn reports_outside_the_window_do_not_merge() {
    let second = build_report(SAME_FIRE, "Herald", STORY_WINDOW + TimeDelta::minutes(1));
    assert!(!is_merged_with(FIRE, second));
}

#[test]
fn the_most_similar_story_wins() {
    let mut index = StoryIndex::default();
    for (id, title) in [FIRE, "Fire guts warehouse in Aliganj, stock burnt"]
        .into_iter()
        .enumerate()
    {
        index.insert(build_report(title, "Daily", TimeDelta::zero()), id);
    }
    assert_eq!(
        index.find_story(&build_report(SAME_FIRE, "Herald", TimeDelta::zero())),
        Some(&0)
    );
}

#[test]
fn a_location_and_a_rare_word_merge() {
    assert!(is_merged(
        "Python found in Aliganj",
        "Python slithers into Aliganj"
    ));
}

#[test]
fn a_location_and_a_rare_word_do_not_join_different_events() {
    assert!(!is_merged(
        "Library opens in Aliganj",
        "Fire at Aliganj library"
    ));
}

#[test]
fn a_location_and_a_small_toll_do_not_merge() {
    assert!(!is_merged(
        "Two killed by bees in Aliganj",
        "Two killed in Aliganj fire"
    ));
}

#[test]
fn a_location_and_an_event_that_is_no_incident_merge() {
    assert!(is_merged(
        "Vendors protest eviction notices in Aliganj",
        "Angry hawkers stage noisy dharna in Aliganj"
    ));
}

#[test]
fn an_incident_merges_with_its_consequence() {
    assert!(is_merged(
        "Lift falls at Apex hospital",
        "Apex hospital sealed over lift"
    ));
}

#[test]
fn two_details_and_an_outcome_merge_without_a_location() {
    assert!(is_merged("Otter pups rescued", "Keepers rescue otter pups"));
}

#[test]
fn a_vehicle_and_a_building_are_different_scenes() {
    assert!(!is_merged(
        "Car catches fire in Aliganj",
        "Fire at Aliganj godown"
    ));
}

#[test]
fn different_numbers_keep_dissimilar_incidents_at_one_location_apart() {
    assert!(!is_merged(
        "Four pilgrims killed in Aliganj crash",
        "Nine wedding guests killed in Aliganj crash"
    ));
}

#[test]
fn three_details_do_not_outweigh_different_amounts() {
    assert!(!is_merged(
        "Banker loses Rs 40 lakh in fake courier parcel scam",
        "Dentist loses Rs 15 lakh in fake courier parcel scam"
    ));
}

#[test]
fn an_unlisted_hindi_verb_form_names_its_event() {
    assert!(is_merged(
        "अलीगंज में दुकानें तोड़ने पहुंची टीम",
        "अलीगंज में दुकानों पर बुलडोजर"
    ));
}

#[test]
fn the_subject_of_a_hindi_verb_is_no_location() {
    assert!(is_merged(
        "ग्रामीणों ने अजगर और नेवला पकड़ा",
        "अलीगंज में अजगर और नेवला पकड़ा"
    ));
}

#[test]
fn a_report_without_a_location_does_not_link_two_locations() {
    let mut index = StoryIndex::default();
    for title in [
        "Ancient banyan uprooted in Aliganj",
        "Ancient banyan uprooted",
    ] {
        index.insert(build_report(title, "Daily", TimeDelta::zero()), ());
    }
    let report = build_report(
        "Ancient banyan uprooted in Chinhat",
        "Herald",
        TimeDelta::zero(),
    );
    assert_eq!(index.find_story(&report), None);
}

const TITLE_PATTERN: &str =
    "((fire|blaze|truck|bus|in Aliganj|in Chinhat|two|40|banyan|temple|\\PC) ){0,7}";

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn merging_does_not_depend_on_order(first in TITLE_PATTERN, second in TITLE_PATTERN) {
        prop_assert_eq!(is_merged(&first, &second), is_merged(&second, &first));
    }
}
