//! Waits for a condition that another task or process makes true.

use std::time::Duration;

const WAIT_TIMEOUT: Duration = Duration::from_mins(2);
const WAIT_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(WAIT_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}
