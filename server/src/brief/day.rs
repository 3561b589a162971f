//! A brief day runs from 05:00 to 05:00 IST.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};

use crate::time::to_ist_date;

const DAY_START: TimeDelta = TimeDelta::hours(5);

/// Returns the IST date on which the brief day that contains `instant` started.
pub fn to_brief_day(instant: DateTime<Utc>) -> NaiveDate {
    to_ist_date(instant - DAY_START)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn brief_day_changes_at_05_00_ist() {
        let start: DateTime<Utc> = "2027-01-11T05:00:00+05:30".parse().unwrap();

        assert_eq!(to_brief_day(start).to_string(), "2027-01-11");
        assert_eq!(
            to_brief_day(start - TimeDelta::seconds(1)).to_string(),
            "2027-01-10"
        );
    }
}
