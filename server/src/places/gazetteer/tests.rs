use std::collections::HashSet;

use super::*;

fn describe_city(name: &str, state: Option<&str>) -> Option<String> {
    let city = Gazetteer::get().resolve_city(name, state)?;
    Some(format!("{city:?}"))
}

fn find_nearest_city(lat: f64, lon: f64) -> Option<&'static str> {
    let place = Gazetteer::get().find_nearest_place(Point { lat, lon })?;
    Some(place.city.name)
}

#[test]
fn resolves_old_and_hindi_city_names() {
    for name in ["Prayagraj", "ALLAHABAD", "प्रयागराज", "इलाहाबाद"]
    {
        let city = describe_city(name, None);
        assert_eq!(city.as_deref(), Some("Prayagraj, Uttar Pradesh"), "{name}");
    }
}

#[test]
fn resolves_the_most_populous_namesake_without_a_state() {
    let city = describe_city("Bilaspur", None);
    assert_eq!(city.as_deref(), Some("Bilaspur, Chhattisgarh"));
}

#[test]
fn resolves_a_namesake_by_its_state() {
    let city = describe_city("Bilaspur", Some("हिमाचल प्रदेश"));
    assert_eq!(city.as_deref(), Some("Bilaspur, Himachal Pradesh"));
}

#[test]
fn resolves_no_city_in_the_wrong_state() {
    assert_eq!(describe_city("Lucknow", Some("Bihar")), None);
}

#[test]
fn every_city_name_resolves_to_its_own_city() {
    let gazetteer = Gazetteer::get();
    for city in gazetteer.cities() {
        for name in city.names() {
            assert_eq!(gazetteer.resolve_city(name, Some(city.state)), Some(city));
        }
    }
}

#[test]
fn every_city_and_state_has_a_hindi_name() {
    for city in Gazetteer::get().cities() {
        assert!(text::is_devanagari(city.name_hi), "{city:?}");
        assert!(text::is_devanagari(city.state_hi), "{city:?}");
    }
}

#[test]
fn places_cover_every_state() {
    let states: HashSet<_> = Gazetteer::get()
        .places()
        .map(|place| place.city.state)
        .collect();
    assert_eq!(states.len(), 36);
}

#[test]
fn every_place_is_in_india_bounds() {
    for place in Gazetteer::get().places() {
        assert!(place.locality.point.is_in_india_bounds(), "{place:?}");
    }
}

#[test]
fn finds_the_places_of_a_pin() {
    let places = Gazetteer::get().find_places_by_pin(226010);
    assert!(
        places
            .iter()
            .any(|place| place.locality.name == "Gomti Nagar")
    );
}

#[test]
fn finds_the_city_on_each_side_of_a_state_border() {
    assert_eq!(find_nearest_city(28.604, 77.295), Some("Delhi"));
    assert_eq!(find_nearest_city(28.570, 77.326), Some("Noida"));
}

#[test]
fn finds_a_place_in_indian_border_towns() {
    assert_eq!(find_nearest_city(23.832, 91.282), Some("Agartala"));
    assert_eq!(find_nearest_city(26.979, 84.851), Some("Motihari"));
}

#[test]
fn finds_no_place_in_neighbouring_countries() {
    let foreign_cities = [
        ("Kathmandu", 27.71, 85.32),
        ("Birgunj", 27.02, 84.88),
        ("Lahore", 31.55, 74.34),
        ("Sialkot", 32.49, 74.53),
        ("Dhaka", 23.81, 90.41),
        ("Comilla", 23.46, 91.19),
        ("Thimphu", 27.47, 89.64),
        ("Jaffna", 9.66, 80.02),
    ];
    for (name, lat, lon) in foreign_cities {
        assert_eq!(find_nearest_city(lat, lon), None, "{name}");
    }
}

#[test]
fn finds_no_place_for_a_non_finite_point() {
    assert_eq!(find_nearest_city(f64::INFINITY, f64::NAN), None);
}
