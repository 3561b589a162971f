//! Assigns a story to the cities where it happens.

use super::desk::find_section_city;
use super::evidence::Evidence;
use super::lexicon::Meaning;
use super::localities::LocalityIndex;
use super::mentions::{Mention, Role, is_common_word};
use super::towns::find_distant_town_seat;
use crate::places::City;
use crate::text::AnalyzedText;

/// A story that names more cities is a round-up.
const MAX_CITY_COUNT: usize = 3;
/// The title says what the story is about, so its cues weigh more than the summary's.
const TITLE_WEIGHT: i32 = 2;
/// The initial score of a story in a city's feed, and of one with that city's desk prefix.
const FEED_SCORE: i32 = 1;
const PREFIX_SCORE: i32 = 3;
/// Much national news is filed from cities of this size, so their dateline alone proves nothing.
const MIN_BUREAU_POPULATION: u32 = 2_500_000;
const BUREAU_SCORE: i32 = -1;
/// The name of a smaller city is often also that of a locality in another state: Kolar, Sultanpur.
const MAX_NAMESAKE_POPULATION: u32 = 150_000;

/// Where an item was published.
#[derive(Debug, Clone, Copy, Default)]
pub struct Origin<'a> {
    pub feed_city: Option<&'static City>,
    pub feed_state: Option<&'a str>,
    pub link: &'a str,
}

/// Returns the cities where the story happens; none for state, national and world news.
pub fn find_cities(text: &AnalyzedText, origin: &Origin<'_>) -> Vec<&'static City> {
    let story = Story {
        title: Evidence::collect(&text.title, text),
        summary: Evidence::collect(&text.summary, text),
        feed_city: origin.feed_city,
        feed_state: origin
            .feed_city
            .map(|city| city.state)
            .or(origin.feed_state),
    };
    let cities = match story.find_desk(origin.link) {
        Some(desk) => story.find_cities_from_desk(desk),
        None => story.find_cities_from_text(),
    };
    let mut distinct = Vec::new();
    for city in cities {
        if !distinct.contains(&city) && distinct.len() < MAX_CITY_COUNT {
            distinct.push(city);
        }
    }
    distinct
}

/// The city that filed a story. It is the story's city unless the text says otherwise.
#[derive(Clone, Copy)]
struct Desk {
    city: &'static City,
    initial_score: i32,
}

struct Story<'a> {
    title: Evidence<'a>,
    summary: Evidence<'a>,
    feed_city: Option<&'static City>,
    feed_state: Option<&'a str>,
}

impl Story<'_> {
    /// Takes the first of: a dateline from elsewhere, the title's prefix, the link's section and the
    /// feed's city.
    fn find_desk(&self, link: &str) -> Option<Desk> {
        let resolve_label = |evidence: &Evidence<'_>| self.resolve_name(evidence.label.as_ref()?);
        let prefix = resolve_label(&self.title);
        let desk_city = prefix
            .or_else(|| find_section_city(link, self.feed_state))
            .or(self.feed_city);
        let dateline = resolve_label(&self.summary).filter(|&city| {
            Some(city) != desk_city
                && !desk_city.is_some_and(|home| self.summary.has_locality_label(home))
        });
        let (city, initial_score) = match dateline {
            Some(city) if city.population < MIN_BUREAU_POPULATION => (city, 0),
            Some(city) if prefix.is_none() => (city, BUREAU_SCORE),
            _ if prefix.is_some() => (desk_city?, PREFIX_SCORE),
            _ => (desk_city?, FEED_SCORE),
        };
        Some(Desk {
            city,
            initial_score,
        })
    }

    fn find_cities_from_desk(&self, desk: Desk) -> Vec<&'static City> {
        let home = desk.city;
        let mut venues = self.list_other_cities(&self.title, home, Role::Venue);
        let weakest_home_role = if venues.is_empty() {
            Role::Origin
        } else {
            Role::Possessive
        };
        if self.title.get_role(home) >= Some(weakest_home_role) {
            venues.insert(0, home);
        }
        if !venues.is_empty() {
            return venues;
        }
        let mut others = self.list_likely_other_cities(desk);
        if !others.is_empty() {
            others.retain(|city| self.measure_locality(city) > 0);
            return others;
        }
        let is_local = desk.initial_score + self.measure_locality(home) >= 0
            || self.title.names_locality(home);
        is_local.then_some(home).into_iter().collect()
    }

    /// Lists the other cities that the text suggests, if nothing in it points to the desk's city.
    fn list_likely_other_cities(&self, desk: Desk) -> Vec<&'static City> {
        let home = desk.city;
        // Under "Agra News:", "मथुरा का युवक" is a visitor.
        let weakest_role = if desk.initial_score == PREFIX_SCORE {
            Role::Plain
        } else {
            Role::Possessive
        };
        let mut others = self.list_other_cities(&self.title, home, weakest_role);
        if others.is_empty() && desk.initial_score != PREFIX_SCORE {
            others.extend(find_distant_town_seat(self.title.text, home));
        }
        if others.is_empty() {
            others = self.list_other_cities(&self.summary, home, Role::Venue);
        }
        let points_home = || {
            self.summary.get_role(home) >= Some(Role::Possessive)
                || self.title.names_locality(home)
                || self.summary.names_locality(home)
        };
        if !others.is_empty() && points_home() {
            others.clear();
        }
        others
    }

    /// Takes the strongest kind of evidence that the title, or else the summary, has.
    fn find_cities_from_text(&self) -> Vec<&'static City> {
        let title_venues = self.list_cities(&self.title, Role::Venue);
        if !title_venues.is_empty() {
            return title_venues;
        }
        let mut cities = [&self.title, &self.summary]
            .into_iter()
            .flat_map(|evidence| {
                [
                    self.list_cities(evidence, Role::Venue),
                    self.list_cities(evidence, Role::Possessive),
                    self.list_owners(evidence),
                ]
            })
            .find(|cities| !cities.is_empty())
            .unwrap_or_else(|| self.list_cities(&self.title, Role::Origin));
        cities.retain(|city| self.measure_locality(city) >= 0);
        cities
    }

    fn measure_locality(&self, city: &'static City) -> i32 {
        TITLE_WEIGHT * self.title.measure_locality(city) + self.summary.measure_locality(city)
    }

    fn has_meaning(&self, meaning: Meaning) -> bool {
        self.title.has_meaning(meaning) || self.summary.has_meaning(meaning)
    }

    /// Returns the city that `mention` names, choosing among namesakes by feed and state.
    fn resolve_name(&self, mention: &Mention) -> Option<&'static City> {
        self.choose_city(mention.namesakes())
    }

    /// Returns the candidate with the most support, or the first of equals.
    fn choose_city(
        &self,
        candidates: impl Iterator<Item = &'static City>,
    ) -> Option<&'static City> {
        candidates.min_by_key(|&city| {
            (
                Some(city) != self.feed_city,
                !self.has_meaning(Meaning::City(city)),
                !self.has_meaning(Meaning::State(city.state)),
                Some(city.state) != self.feed_state,
            )
        })
    }

    /// Lists the cities that `evidence` names. A common word must also fit the states in the text.
    fn list_cities(&self, evidence: &Evidence<'_>, weakest_role: Role) -> Vec<&'static City> {
        let mentions = evidence.mentions.iter();
        mentions
            .filter(|mention| mention.role >= weakest_role)
            .filter_map(|mention| {
                let city = self.resolve_name(mention)?;
                let is_doubtful = is_common_word(evidence.text, &mention.span)
                    && (mention.role == Role::Origin || self.names_only_other_states(city));
                (!is_doubtful).then_some(city)
            })
            .collect()
    }

    fn names_only_other_states(&self, city: &City) -> bool {
        let mut states = self.title.states().chain(self.summary.states()).peekable();
        states.peek().is_some() && states.all(|state| state != city.state)
    }

    /// Lists the cities other than `home`, leaving out namesakes of its localities.
    fn list_other_cities(
        &self,
        evidence: &Evidence<'_>,
        home: &'static City,
        weakest_role: Role,
    ) -> Vec<&'static City> {
        let mentions = evidence.mentions.iter();
        mentions
            .filter(|mention| mention.role >= weakest_role)
            .filter_map(|mention| {
                let city = self.resolve_name(mention).filter(|&city| city != home)?;
                let is_distant =
                    city.state != home.state && !self.has_meaning(Meaning::State(city.state));
                let is_home_town = is_distant && mention.role == Role::Possessive;
                let is_namesake = (is_distant && has_common_name(city))
                    || (is_common_word(evidence.text, &mention.span)
                        && !self.has_meaning(Meaning::State(city.state)))
                    || LocalityIndex::get(home).contains(evidence.text, mention.span.clone());
                (!is_home_town && !is_namesake).then_some(city)
            })
            .collect()
    }

    /// Lists the cities whose landmarks or unique neighbourhoods `evidence` names.
    fn list_owners(&self, evidence: &Evidence<'_>) -> Vec<&'static City> {
        let mentions = evidence.label.iter().chain(&evidence.mentions);
        mentions
            .filter_map(|mention| {
                let landmark_owner =
                    self.choose_city(mention.meanings().filter_map(|meaning| match meaning {
                        Meaning::Landmark(city) => Some(city),
                        _ => None,
                    }));
                landmark_owner.or_else(|| evidence.find_sole_owner(mention))
            })
            .collect()
    }
}

fn has_common_name(city: &City) -> bool {
    city.population < MAX_NAMESAKE_POPULATION
        || (city.population < 2 * MAX_NAMESAKE_POPULATION && city.name.ends_with("nagar"))
}
