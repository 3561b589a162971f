//! The SQL of an import. All of it runs in the caller's transaction.

use indicatif::ProgressBar;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::listing::Listing;
use super::merge::{Action, ImportPlan, StoredEntry};
use crate::directory::entry::{EntrySource, ServiceType};
use crate::geo::Point;

const BATCH_ROW_COUNT: usize = 5000;

#[derive(Serialize)]
struct EntryRecord<'a> {
    id: Uuid,
    source_id: Option<&'a str>,
    #[serde(flatten)]
    listing: &'a Listing,
}

/// Loads every entry. Moderators' writes and other imports wait until the transaction ends;
/// reads do not.
pub async fn lock_and_load_entries(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<StoredEntry>> {
    sqlx::query!("LOCK TABLE directory_entries IN SHARE ROW EXCLUSIVE MODE")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        r#"SELECT id, service_type AS "service_type: ServiceType", name, name_hi, phone, address,
                  city, state, lat, lon, source AS "source: EntrySource", source_id,
                  checked_at IS NOT NULL OR deleted_at IS NOT NULL AS "is_moderated!",
                  original_listing AS "original_listing: Json<Listing>"
           FROM directory_entries"#
    )
    .map(|row| StoredEntry {
        id: row.id,
        source: row.source,
        source_id: row.source_id,
        is_moderated: row.is_moderated,
        original_listing: row.original_listing.map(|json| json.0),
        listing: Listing {
            service_type: row.service_type,
            name: row.name,
            name_hi: row.name_hi,
            phone: row.phone,
            address: row.address,
            city: row.city,
            state: row.state,
            point: row.lat.zip(row.lon).map(|(lat, lon)| Point { lat, lon }),
        },
    })
    .fetch_all(connection)
    .await
}

pub async fn write_changes(
    connection: &mut PgConnection,
    plan: &ImportPlan,
    progress: &ProgressBar,
) -> sqlx::Result<()> {
    let records = collect_records(plan);
    progress.set_message("Storing");
    progress.set_length(records.len() as u64);
    progress.reset();
    for batch in records.chunks(BATCH_ROW_COUNT) {
        sqlx::query!(
            "INSERT INTO directory_entries
                 (id, service_type, name, name_hi, phone, address, city, state, lat, lon, source_id, source)
             SELECT id, service_type, name, name_hi, phone, address, city, state, lat, lon, source_id, $2
             FROM jsonb_populate_recordset(NULL::directory_entries, $1)
             ON CONFLICT (id) DO UPDATE
             SET service_type = excluded.service_type, name = excluded.name,
                 name_hi = excluded.name_hi, phone = excluded.phone, address = excluded.address,
                 city = excluded.city, state = excluded.state, lat = excluded.lat, lon = excluded.lon,
                 source_id = coalesce(excluded.source_id, directory_entries.source_id), source = $2",
            Json(batch) as _,
            plan.source as EntrySource,
        )
        .execute(&mut *connection)
        .await?;
        progress.inc(batch.len() as u64);
    }
    Ok(())
}

fn collect_records(plan: &ImportPlan) -> Vec<EntryRecord<'_>> {
    let records = plan.rows.iter().filter_map(|row| {
        let (id, listing) = match &row.action {
            Action::Add(listing) => (Uuid::new_v4(), listing),
            Action::Update(id, listing) => (*id, listing),
            Action::KeepUnchanged | Action::KeepModerated | Action::Skip(_) => return None,
        };
        Some(EntryRecord {
            id,
            source_id: row.source_id.as_deref(),
            listing,
        })
    });
    records.collect()
}
