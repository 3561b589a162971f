use super::*;

fn build_key(link: &str) -> String {
    build_link_key(&format!("https://{link}").parse().unwrap())
}

fn build_guid_keys_for(feed_name: &str, items: &[(&str, &str)]) -> Vec<Option<String>> {
    let build_item = |&(guid, title): &(&str, &str)| FeedItem {
        title: title.into(),
        summary: String::new(),
        link: "https://news.example/a".parse().unwrap(),
        guid: Some(guid.into()),
        stated_at: None,
    };
    let items: Vec<FeedItem> = items.iter().map(build_item).collect();
    build_guid_keys(
        &items,
        &format!("https://news.example/{feed_name}").parse().unwrap(),
    )
}

#[test]
fn hash_is_stable() {
    assert_eq!(hash_parts(&["a"]) as u64, 0xffe9_aaea_a2a2_d504);
}

#[test]
fn hash_separates_its_parts() {
    assert_ne!(hash_parts(&["ab", "c"]), hash_parts(&["a", "bc"]));
}

#[test]
fn removes_only_tracking_parameters() {
    let link = "https://news.example/a?utm_source=rss&id=a%20b&fbclid=1"
        .parse()
        .unwrap();
    assert_eq!(
        remove_tracking_parameters(&link).as_str(),
        "https://news.example/a?id=a%20b"
    );
}

#[test]
fn link_key_ignores_variants_of_one_address() {
    for link in [
        "www.news.example/city/road-shut/",
        "m.news.example/city/road-shut#comments",
        "news.example/city/road-shut?utm_source=rss&utm_medium=feed",
        "news.example/city/road-shut?ref=rss",
        "news.example/amp/city/road-shut",
        "news.example/city/road-shut/amp/?amp=1",
    ] {
        assert_eq!(
            build_key(link),
            build_key("news.example/city/road-shut"),
            "{link}"
        );
    }
}

#[test]
fn link_key_ignores_the_slug_before_an_article_id() {
    for (first, second) in [
        (
            "road-shut/articleshow/123.cms",
            "road-closed/articleshow/123.cms",
        ),
        (
            "road-shut/articleshow/123.cms",
            "road-shut/amp_articleshow/123.cms",
        ),
        ("state/a/article7104.ece", "cities/b/article7104.ece/amp/"),
        (
            "agra-news/road-shut-20571234",
            "state-news/road-closed-20571234/",
        ),
        ("a-101736512345678.html", "b-101736512345678-amp.html"),
    ] {
        let keys = [first, second].map(|path| build_key(&format!("news.example/{path}")));
        assert_eq!(keys[0], keys[1]);
    }
}

#[test]
fn link_key_separates_articles_that_end_in_the_same_date_or_timestamp() {
    for suffix in ["2026-09-07", "20260907", "07092026", "1788775200"] {
        let keys = ["a", "b"].map(|slug| build_key(&format!("news.example/{slug}-{suffix}")));
        assert_ne!(keys[0], keys[1]);
    }
}

#[test]
fn link_key_separates_query_ids() {
    for name in ["p", "ref"] {
        let keys = [1, 2].map(|id| build_key(&format!("news.example/?{name}={id}")));
        assert_ne!(keys[0], keys[1]);
    }
}

#[test]
fn link_key_separates_publishers_with_the_same_article_id() {
    assert_ne!(
        build_key("a.example/articleshow/1.cms"),
        build_key("b.example/articleshow/1.cms")
    );
}

#[test]
fn guid_key_survives_a_title_change() {
    assert_eq!(
        build_guid_keys_for("city", &[("post-42", "Road shut")]),
        build_guid_keys_for("city", &[("post-42", "Road closed")]),
    );
}

#[test]
fn guid_key_separates_different_titles_that_share_a_guid() {
    let keys = build_guid_keys_for(
        "city",
        &[("default", "Road shut"), ("default", "Park opens")],
    );
    assert_ne!(keys[0], keys[1]);
}

#[test]
fn guid_key_separates_articles_that_reuse_a_position() {
    assert_ne!(
        build_guid_keys_for("city", &[("1", "Road shut")]),
        build_guid_keys_for("city", &[("1", "Park opens")]),
    );
}

#[test]
fn guid_key_is_shared_between_feeds_only_for_a_global_guid() {
    let build_keys = |feed| build_guid_keys_for(feed, &[("article-710425", "A"), ("item-1", "B")]);
    let (city_keys, state_keys) = (build_keys("city"), build_keys("state"));
    assert_eq!(city_keys[0], state_keys[0]);
    assert_ne!(city_keys[1], state_keys[1]);
}
