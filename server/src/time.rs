//! The clock, and calendar days in Indian Standard Time (a fixed +05:30 offset).

use chrono::{DateTime, FixedOffset, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Utc};

const IST_OFFSET_SECONDS: i32 = (5 * 60 + 30) * 60;
const IST_OFFSET: TimeDelta = TimeDelta::seconds(IST_OFFSET_SECONDS as i64);
pub const IST: FixedOffset =
    FixedOffset::east_opt(IST_OFFSET_SECONDS).expect("the offset is under a day");

/// The source of the current time. Queries take it as a parameter instead of calling SQL's `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

/// Returns the IST wall-clock date and time of `instant`.
pub fn to_ist(instant: DateTime<Utc>) -> NaiveDateTime {
    instant.naive_utc() + IST_OFFSET
}

/// Returns the IST calendar day that contains `instant`.
pub fn to_ist_date(instant: DateTime<Utc>) -> NaiveDate {
    to_ist(instant).date()
}

/// Returns 00:00 IST of `date`, saturating at the earliest representable instant.
pub fn get_ist_day_start(date: NaiveDate) -> DateTime<Utc> {
    date.and_time(NaiveTime::MIN)
        .and_utc()
        .checked_sub_signed(IST_OFFSET)
        .unwrap_or(DateTime::<Utc>::MIN_UTC)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ist_day_changes_at_18_30_utc() {
        let midnight: DateTime<Utc> = "2027-01-10T18:30:00Z".parse().unwrap();

        assert_eq!(to_ist_date(midnight).to_string(), "2027-01-11");
        assert_eq!(
            to_ist_date(midnight - TimeDelta::seconds(1)).to_string(),
            "2027-01-10"
        );
    }

    #[test]
    fn ist_day_starts_on_the_previous_utc_date() {
        let start = get_ist_day_start("2027-01-11".parse().unwrap());

        assert_eq!(start.to_rfc3339(), "2027-01-10T18:30:00+00:00");
    }
}
