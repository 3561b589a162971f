use std::sync::Mutex;

use aaspaas_server::time::Clock;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};

/// A clock that starts at the real time and moves only when a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new() -> Self {
        Self(Mutex::new(Utc::now().trunc_subsecs(0)))
    }

    pub fn set(&self, now: DateTime<Utc>) {
        *self.0.lock().unwrap() = now;
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.set(self.now() + duration);
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
