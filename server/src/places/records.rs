//! The gazetteer's records, parsed from the tables that `scripts/gazetteer` generates.
//!
//! Every string borrows from the binary. A malformed table is a build defect, so parsing panics.

use std::fmt;
use std::sync::OnceLock;

use crate::geo::Point;

static STATES: &str = include_str!("../../data/gazetteer/states.tsv");
static CITIES: &str = include_str!("../../data/gazetteer/cities.tsv");
/// One section per row of `CITIES`, in the same order, each headed by `#<city>, <state>`.
static LOCALITIES: &str = include_str!("../../data/gazetteer/localities.tsv");
static FOREIGN_TOWNS: &str = include_str!("../../data/gazetteer/foreign-towns.tsv");

/// A state or union territory.
#[derive(Debug)]
pub struct State {
    pub name: &'static str,
    pub name_hi: &'static str,
    pub aliases: Vec<&'static str>,
}

/// A district seat or a town of over 100,000 people. Its identity is `name` plus `state`.
pub struct City {
    pub name: &'static str,
    pub name_hi: &'static str,
    pub state: &'static str,
    pub state_hi: &'static str,
    /// Old names, other spellings and the district's name, in both scripts.
    pub aliases: Vec<&'static str>,
    pub population: u32,
    pub point: Point,
    locality_rows: &'static str,
    localities: OnceLock<Box<[Locality]>>,
}

/// What a locality is, most prominent first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum LocalityKind {
    /// A well-known neighbourhood from the model-labelled supplement. It has a Hindi name.
    Neighbourhood,
    /// A GeoNames town or suburb.
    Town,
    /// A head or sub post office, usually urban. Some are named after an institution.
    PostOffice,
    /// A branch post office, usually rural.
    Village,
}

/// A named place in a city or in the district around it.
#[derive(Debug)]
pub struct Locality {
    pub name: &'static str,
    pub name_hi: Option<&'static str>,
    pub kind: LocalityKind,
    pub pin: u32,
    pub point: Point,
    /// False when `point` is only the centre of the locality's PIN or district.
    pub is_precise: bool,
    alias_list: &'static str,
}

/// A locality together with its city.
#[derive(Clone, Copy, Debug)]
pub struct Place {
    pub city: &'static City,
    pub locality: &'static Locality,
}

impl City {
    /// The city's localities, ordered by kind and then by name. They are parsed on first use.
    pub fn localities(&self) -> &[Locality] {
        self.localities.get_or_init(|| {
            // Counting first avoids a growing vector, whose spare capacity the allocator keeps.
            let rows: Vec<_> = self.locality_rows.lines().collect();
            rows.into_iter().map(parse_locality).collect()
        })
    }

    /// The English name, the Hindi name and the aliases.
    pub fn names(&self) -> impl Iterator<Item = &'static str> {
        [self.name, self.name_hi]
            .into_iter()
            .chain(self.aliases.iter().copied())
    }

    pub fn places(&'static self) -> impl Iterator<Item = Place> {
        self.localities().iter().map(move |locality| Place {
            city: self,
            locality,
        })
    }
}

impl PartialEq for City {
    fn eq(&self, other: &Self) -> bool {
        (self.name, self.state) == (other.name, other.state)
    }
}

impl Eq for City {}

impl fmt::Debug for City {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}, {}", self.name, self.state)
    }
}

impl State {
    /// The English name, the Hindi name and the aliases.
    pub fn names(&self) -> impl Iterator<Item = &'static str> {
        [self.name, self.name_hi]
            .into_iter()
            .chain(self.aliases.iter().copied())
    }
}

impl Locality {
    /// Other names and spellings, in both scripts.
    pub fn aliases(&self) -> impl Iterator<Item = &'static str> + use<> {
        self.alias_list.split_terminator(';')
    }

    /// The English name, the Hindi name if there is one, and the aliases.
    pub fn names(&self) -> impl Iterator<Item = &'static str> + use<> {
        std::iter::once(self.name)
            .chain(self.name_hi)
            .chain(self.aliases())
    }
}

pub(super) fn parse_states() -> Vec<State> {
    let parse_state = |row| {
        let [name, name_hi, aliases] = split_row(row);
        State {
            name,
            name_hi,
            aliases: aliases.split_terminator(';').collect(),
        }
    };
    STATES.lines().map(parse_state).collect()
}

pub(super) fn parse_cities(states: &[State]) -> Vec<City> {
    let sections = LOCALITIES.split('#').skip(1);
    CITIES
        .lines()
        .zip(sections)
        .map(|(row, section)| parse_city(row, section, states))
        .collect()
}

/// Towns of neighbouring countries inside India's bounding box.
pub(super) fn parse_foreign_towns() -> impl Iterator<Item = Point> {
    FOREIGN_TOWNS.lines().map(parse_point)
}

fn parse_city(row: &'static str, section: &'static str, states: &[State]) -> City {
    let [name, state, name_hi, population, point, aliases] = split_row(row);
    let state = states.iter().find(|candidate| candidate.name == state);
    let state = state.expect("a city's state should be in states.tsv");
    City {
        name,
        name_hi,
        state: state.name,
        state_hi: state.name_hi,
        aliases: aliases.split_terminator(';').collect(),
        population: population.parse().expect("population should be an integer"),
        point: parse_point(point),
        locality_rows: section
            .strip_prefix(&format!("{name}, {}\n", state.name))
            .expect("localities.tsv should follow the order of cities.tsv"),
        localities: OnceLock::new(),
    }
}

fn parse_locality(row: &'static str) -> Locality {
    let [name, pin, point, kind_code, name_hi, alias_list] = split_row(row);
    Locality {
        name,
        name_hi: (!name_hi.is_empty()).then_some(name_hi),
        kind: match kind_code {
            "N" | "n" => LocalityKind::Neighbourhood,
            "T" => LocalityKind::Town,
            "P" | "p" => LocalityKind::PostOffice,
            "V" | "v" => LocalityKind::Village,
            _ => panic!("locality {name} has the unknown kind {kind_code}"),
        },
        pin: pin.parse().expect("PIN should be an integer"),
        point: parse_point(point),
        is_precise: kind_code.starts_with(char::is_uppercase),
        alias_list,
    }
}

fn parse_point(cell: &str) -> Point {
    let parse_degrees = |text: &str| text.parse().expect("coordinate should be a number");
    let (lat, lon) = cell.split_once(',').expect("point should be lat,lon");
    Point {
        lat: parse_degrees(lat),
        lon: parse_degrees(lon),
    }
}

/// Splits a row into `COUNT` cells; omitted trailing cells are empty.
fn split_row<const COUNT: usize>(row: &'static str) -> [&'static str; COUNT] {
    let mut cells = row.split('\t');
    std::array::from_fn(|_| cells.next().unwrap_or_default())
}
