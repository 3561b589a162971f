//! Parsing of the timestamp formats that publishers use.

use std::sync::LazyLock;

use chrono::{DateTime, FixedOffset, NaiveDate, NaiveTime, Utc};
use regex::Regex;

use crate::time::IST;

const MONTH_PREFIXES: [&str; 12] = [
    "jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec",
];

/// Matches the time of day and everything after it, which is the zone.
static TIME: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"([0-9]{1,2}):([0-9]{2})(?::([0-9]{2})(?:\.[0-9]+)?)? *([ap]m)? *(.*)")
        .expect("the time pattern is valid")
});

/// Parses RFC 822, ISO 8601 and their common variants. A timestamp without a zone is in IST,
/// and a date without a time is 00:00 IST.
pub fn parse_timestamp(text: &str) -> Option<DateTime<Utc>> {
    let text = text.trim().to_ascii_lowercase();
    let (date, time, offset) = match TIME.captures(&text) {
        Some(captures) => {
            let get_group = |index| captures.get(index).map_or("", |group| group.as_str());
            (
                parse_date(&text[..captures.get(0)?.start()])?,
                parse_time(get_group(1), get_group(2), get_group(3), get_group(4))?,
                parse_zone(get_group(5))?,
            )
        }
        None => (parse_date(&text)?, NaiveTime::MIN, IST),
    };
    Some(
        date.and_time(time)
            .and_local_timezone(offset)
            .single()?
            .to_utc(),
    )
}

/// Parses a date with a month name in any position, or a numeric date that is year-first or,
/// as written in India, day-first.
fn parse_date(text: &str) -> Option<NaiveDate> {
    let numbers: Vec<u32> = text
        .split(|character: char| !character.is_ascii_digit())
        .filter(|digits| !digits.is_empty())
        .map(|digits| digits.parse().ok())
        .collect::<Option<_>>()?;
    let named_month = (1..)
        .zip(MONTH_PREFIXES)
        .find_map(|(month, prefix)| text.contains(prefix).then_some(month));
    let (first, month, last) = match (named_month, numbers.as_slice()) {
        (Some(month), &[first, last]) | (None, &[first, month, last]) => (first, month, last),
        _ => return None,
    };
    let (year, day) = if first > 31 {
        (first, last)
    } else {
        (last, first)
    };
    let year = match year {
        0..=99 => year + 2000,
        1900..=9999 => year,
        _ => return None,
    };
    NaiveDate::from_ymd_opt(year.try_into().ok()?, month, day)
}

fn parse_time(hour: &str, minute: &str, second: &str, meridiem: &str) -> Option<NaiveTime> {
    let hour = match (hour.parse().ok()?, meridiem) {
        (12, "am") => 0,
        (hour @ 1..=11, "pm") => hour + 12,
        (hour, _) => hour,
    };
    let second = if second.is_empty() {
        0
    } else {
        second.parse().ok()?
    };
    NaiveTime::from_hms_opt(hour, minute.parse().ok()?, second)
}

/// Parses a zone name, an offset, or both (`gmt+0530`, `+0530 (ist)`), in which case the offset
/// takes precedence.
fn parse_zone(text: &str) -> Option<FixedOffset> {
    if let Some(sign_index) = text.find(['+', '-']) {
        return parse_offset(&text[sign_index..]);
    }
    let hours_west = match text.trim_matches(['(', ')', ' ']) {
        "" | "ist" => return Some(IST),
        "z" | "ut" | "utc" | "gmt" => 0,
        "edt" => 4,
        "est" | "cdt" => 5,
        "cst" | "mdt" => 6,
        "mst" | "pdt" => 7,
        "pst" => 8,
        _ => return None,
    };
    FixedOffset::west_opt(hours_west * 3600)
}

/// Parses `+0530`, `+05:30`, `+5:30` or `+05`.
fn parse_offset(text: &str) -> Option<FixedOffset> {
    let digits: String = text[1..]
        .chars()
        .filter(|&character| character != ':')
        .take_while(char::is_ascii_digit)
        .collect();
    let number: i32 = digits.parse().ok()?;
    let minutes = match digits.len() {
        1 | 2 => number * 60,
        3 | 4 => number / 100 * 60 + number % 100,
        _ => return None,
    };
    FixedOffset::east_opt(
        if text.starts_with('-') {
            -minutes
        } else {
            minutes
        } * 60,
    )
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn assert_timestamp(text: &str, expected: &str) {
        assert_eq!(
            parse_timestamp(text),
            Some(expected.parse().unwrap()),
            "{text}"
        );
    }

    #[test]
    fn reads_the_stated_offset() {
        assert_timestamp("Sun, 31 May 2026 01:43:38 +0530", "2026-05-30T20:13:38Z");
        assert_timestamp("2022-11-27T04:52:04+05:30", "2022-11-26T23:22:04Z");
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 +0000", "2026-09-07T10:00:00Z");
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 +05:30", "2026-09-07T04:30:00Z");
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 -0400", "2026-09-07T14:00:00Z");
    }

    #[test]
    fn reads_zone_names() {
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 GMT", "2026-09-07T10:00:00Z");
        assert_timestamp("2026-09-07T10:00:00.250Z", "2026-09-07T10:00:00Z");
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 EDT", "2026-09-07T14:00:00Z");
    }

    #[test]
    fn reads_ist_as_india_standard_time() {
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 IST", "2026-09-07T04:30:00Z");
        assert_timestamp("2026-09-07 10:00:00 IST", "2026-09-07T04:30:00Z");
    }

    #[test]
    fn prefers_the_offset_to_the_zone_name() {
        assert_timestamp("Mon, 07 Sep 2026 10:00:00 GMT+0530", "2026-09-07T04:30:00Z");
        assert_timestamp("07 Sep 2026 10:00 GMT+5:30 (IST)", "2026-09-07T04:30:00Z");
    }

    #[test]
    fn defaults_to_ist_without_a_zone() {
        assert_timestamp("Mon, 07 Sep 2026 10:00:00", "2026-09-07T04:30:00Z");
    }

    #[test]
    fn reads_am_and_pm() {
        assert_timestamp("Mon, Sep 07 2026 08:18:00 PM", "2026-09-07T14:48:00Z");
        assert_timestamp("Sep 7, 2026, 12:30 AM IST", "2026-09-06T19:00:00Z");
        assert_timestamp("Sep 7, 2026, 12:30 PM IST", "2026-09-07T07:00:00Z");
    }

    #[test]
    fn reads_a_date_without_a_time_as_midnight_ist() {
        assert_timestamp("2026-09-07", "2026-09-06T18:30:00Z");
    }

    #[test]
    fn reads_date_variants() {
        for date in [
            "07 Sept 2026",
            "Monday, September 7th, 2026",
            "07/09/2026",
            "7 Sep 26",
        ] {
            assert_timestamp(&format!("{date} 10:00:00 +0000"), "2026-09-07T10:00:00Z");
        }
    }

    #[test]
    fn ignores_surrounding_whitespace() {
        assert_timestamp("\n Tue, 28 Jan 2020 07:00:00 GMT ", "2020-01-28T07:00:00Z");
    }

    #[test]
    fn rejects_invalid_timestamps() {
        for text in [
            "",
            "today",
            "31 Feb 2026",
            "2026-09-07 25:00",
            "2026-09-07 10:00 +99999",
        ] {
            assert_eq!(parse_timestamp(text), None, "{text}");
        }
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn round_trips_the_standard_formats(seconds in 0..4_000_000_000_i64, minutes in -720..840) {
            let instant = DateTime::from_timestamp(seconds, 0).unwrap();
            let local = instant.with_timezone(&FixedOffset::east_opt(minutes * 60).unwrap());
            prop_assert_eq!(parse_timestamp(&local.to_rfc2822()), Some(instant));
            prop_assert_eq!(parse_timestamp(&local.to_rfc3339()), Some(instant));
        }

        #[test]
        fn rejects_text_without_a_date(text in "[^0-9]{0,20}[0-9]{1,2}:[0-9]{2}\\PC{0,12}") {
            prop_assert_eq!(parse_timestamp(&text), None);
        }
    }
}
