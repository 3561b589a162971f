use super::*;

const URL: &str = "https://news.example/feed";

fn parse_rows(rows: &[&str]) -> anyhow::Result<Catalog> {
    Catalog::parse(
        format!(
            "publisher,language,city,state,url,clock\n{}",
            rows.join("\n")
        )
        .as_bytes(),
    )
}

fn parse_location(city: &str, state: &str) -> (Option<&'static str>, Option<&'static str>) {
    let feed = parse_rows(&[&format!("Daily,en,{city},{state},{URL}")])
        .unwrap()
        .feeds
        .remove(0);
    (feed.city.map(|city| city.name), feed.state)
}

#[test]
fn resolves_an_old_city_name_without_a_state() {
    assert_eq!(
        parse_location("Allahabad", ""),
        (Some("Prayagraj"), Some("Uttar Pradesh"))
    );
}

#[test]
fn reads_state_and_national_feeds() {
    assert_eq!(parse_location("", "Bihar"), (None, Some("Bihar")));
    assert_eq!(parse_location("", ""), (None, None));
}

#[test]
fn reads_a_file_saved_by_a_spreadsheet() {
    let text = format!(
        "\u{feff}URL;Publisher;Language;City;State;Notes\r\n{URL};\"Daily; Ltd\";HI; Agra ;;new\r\n;;;;;\r\n"
    );

    let feeds = Catalog::parse(text.as_bytes()).unwrap().feeds;

    assert_eq!(feeds.len(), 1);
    assert_eq!(
        (feeds[0].publisher.as_str(), feeds[0].language),
        ("Daily; Ltd", Language::Hi)
    );
}

#[test]
fn ignores_a_repeated_row() {
    let row = format!("Daily,en,Agra,,{URL}");
    assert_eq!(parse_rows(&[&row, &row]).unwrap().feeds.len(), 1);
}

#[test]
fn reports_every_invalid_row_with_its_line() {
    let error = parse_rows(&[
        &format!("Daily,fr,Agra,,{URL}"),
        &format!("Daily,en,Atlantis,,{URL}"),
        "Daily,en,Agra,,ftp://news.example/feed",
        &format!(",en,Agra,,{URL}"),
        &format!("Daily,en,,Narnia,{URL}"),
        &format!("Daily,en,Agra,,{URL},am"),
    ])
    .unwrap_err();

    let expected = [
        r#"line 2: language must be en or hi, got "fr""#,
        r#"line 3: the gazetteer has no city "Atlantis" in India"#,
        r#"line 4: url "ftp://news.example/feed" is invalid: expected the scheme http or https, got ftp"#,
        r#"line 5: publisher must be one line of text, got """#,
        r#"line 6: state "Narnia" is not in the gazetteer"#,
        r#"line 7: clock must be 12, 24 or empty, got "am""#,
    ];
    assert_eq!(error.to_string(), expected.join("\n"));
}

#[test]
fn names_the_setting_when_the_file_is_missing() {
    let error = Catalog::load(Path::new("missing.csv")).unwrap_err();
    assert_eq!(
        error.to_string(),
        "cannot load FEED_CATALOG_PATH=missing.csv"
    );
}

#[test]
fn bundled_catalog_covers_the_documented_number_of_cities() {
    let catalog = Catalog::parse(include_bytes!("../../../data/feeds.csv")).unwrap();
    let count_cities = |language| {
        let cities = Gazetteer::get().cities().iter();
        cities
            .filter(|city| catalog.list_languages(city).contains(&language))
            .count()
    };

    assert!(count_cities(Language::En) >= 35);
    assert!(count_cities(Language::Hi) >= 130);
}
