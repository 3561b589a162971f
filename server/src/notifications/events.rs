//! Notifications for approved events.

use std::collections::BTreeSet;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::outbox::lock_outbox;
use crate::geo::Point;
use crate::places::Gazetteer;

const LIFETIME: TimeDelta = TimeDelta::hours(24);
const KM_PER_DEGREE_OF_LATITUDE: f64 = 111.2;

/// Queues a notification in the transaction that approves `post_id`. Does nothing for an offer,
/// or for a city that was already notified of an earlier revision.
pub async fn queue_event(
    transaction: &mut PgTransaction<'_>,
    post_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let event = sqlx::query!(
        "SELECT lat, lon, radius_km FROM posts WHERE id = $1 AND kind = 'event'",
        post_id
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let Some(event) = event else {
        return Ok(());
    };
    let cities = find_covered_cities(
        Point {
            lat: event.lat,
            lon: event.lon,
        },
        event.radius_km.into(),
    );

    lock_outbox(transaction).await?;
    for (city, state) in cities {
        sqlx::query!(
            "INSERT INTO notifications (post_id, city, state, created_at, expires_at) VALUES ($1, $2, $3, $4, $5)
            ON CONFLICT ON CONSTRAINT notifications_post_key DO NOTHING",
            post_id,
            city,
            state,
            now,
            now + LIFETIME,
        )
        .execute(&mut **transaction)
        .await?;
    }
    Ok(())
}

/// A radius can cross a city boundary, so this samples the centre and eight points of the circle.
fn find_covered_cities(centre: Point, radius_km: f64) -> BTreeSet<(&'static str, &'static str)> {
    let radius_degrees = radius_km / KM_PER_DEGREE_OF_LATITUDE;
    let circle = (0..360).step_by(45).map(|bearing| {
        let (east, north) = f64::from(bearing).to_radians().sin_cos();
        Point {
            lat: centre.lat + radius_degrees * north,
            lon: centre.lon + radius_degrees * east / centre.lat.to_radians().cos(),
        }
    });
    circle
        .chain([centre])
        .filter_map(|point| Gazetteer::get().find_nearest_place(point))
        .map(|place| (place.city.name, place.city.state))
        .collect()
}
