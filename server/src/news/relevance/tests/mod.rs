mod cities;
mod neighbourhood;

use crate::places::{City, Gazetteer};

fn get_city(name: &str) -> &'static City {
    Gazetteer::get().resolve_city(name, None).unwrap()
}
