use proptest::prelude::*;

use super::*;
use crate::text::build_seeded_config;

fn classify_title(title: &str) -> Option<Topic> {
    classify_topic(&AnalyzedText::new(title, ""))
}

#[test]
fn each_topic_has_phrases_in_both_languages() {
    for (english, hindi, topic) in [
        ("Water cut on Monday", "कल नहीं आएगा पानी", Topic::Water),
        ("Power cut on Monday", "कल बिजली कटौती", Topic::Power),
        (
            "Traffic diversions on Monday",
            "कल रूट डायवर्जन",
            Topic::Traffic,
        ),
        ("Heavy rain on Monday", "कल भारी बारिश", Topic::Weather),
        ("Fire at a godown", "गोदाम में आग", Topic::Safety),
    ] {
        assert_eq!([english, hindi].map(classify_title), [Some(topic); 2]);
    }
}

#[test]
fn a_subject_with_a_problem_is_a_disruption() {
    assert_eq!(classify_title("Flyover to be shut"), Some(Topic::Traffic));
}

#[test]
fn a_subject_may_be_plural() {
    assert_eq!(classify_title("Flyovers to be shut"), Some(Topic::Traffic));
}

#[test]
fn a_subject_alone_is_no_disruption() {
    assert_eq!(classify_title("Flyover to be painted"), None);
}

#[test]
fn a_distant_problem_does_not_belong_to_the_subject() {
    let title = "Flyover gets a mural by children whose old art school was closed";
    assert_eq!(classify_title(title), None);
}

#[test]
fn a_resolved_disruption_has_no_topic() {
    assert_eq!(classify_title("Water cut withdrawn"), None);
}

#[test]
fn an_idiom_has_no_topic() {
    assert_eq!(classify_title("Mayor under fire"), None);
}

#[test]
fn a_utility_outranks_its_cause() {
    assert_eq!(
        classify_title("Heavy rain causes power cuts"),
        Some(Topic::Power)
    );
}

#[test]
fn the_summary_can_name_a_utility() {
    let text = AnalyzedText::new("Repairs on Monday", "Water supply will be disrupted.");
    assert_eq!(classify_topic(&text), Some(Topic::Water));
}

#[test]
fn the_summary_cannot_name_another_topic() {
    let text = AnalyzedText::new("New market opens", "The old one was lost in a fire.");
    assert_eq!(classify_topic(&text), None);
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn a_mock_drill_never_has_a_topic(title in "((fire|power cut|आग|जाम|\\PC{1,5}) ){0,6}") {
        prop_assert_eq!(classify_title(&format!("Mock drill: {title}")), None);
    }
}
