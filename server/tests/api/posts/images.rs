use aaspaas_server::posts::remove_abandoned_images;
use chrono::TimeDelta;
use image::ImageFormat;
use serde_json::json;
use sqlx::PgPool;

use crate::support::ProblemAssertions;
use crate::support::posts::{PostFixture, create_owner, create_png};

const FILES_PER_IMAGE: usize = 2;

#[sqlx::test]
async fn image_and_thumbnail_are_served_as_jpeg(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture
        .create_live_post(json!({ "imageId": fixture.upload_image().await }))
        .await;
    let image = &fixture.get_owned_post(id).await["image"];

    for field in ["url", "thumbnailUrl"] {
        let response = fixture.resident.get(image[field].as_str().unwrap()).await;
        assert_eq!(
            image::guess_format(response.as_bytes()).unwrap(),
            ImageFormat::Jpeg
        );
    }
}

#[sqlx::test]
async fn file_that_is_no_image_is_refused(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    let response = fixture
        .owner
        .post("/images")
        .bytes("<svg></svg>".into())
        .content_type("image/png")
        .await;

    response.assert_problem(415, "invalid_image");
}

#[sqlx::test]
async fn upload_may_have_8_mib_and_no_more(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let mut png = create_png();
    png.resize(8 * 1024 * 1024, 0);
    fixture
        .owner
        .post("/images")
        .bytes(png.clone().into())
        .await
        .assert_status_success();

    png.push(0);

    fixture
        .owner
        .post("/images")
        .bytes(png.into())
        .await
        .assert_problem(413, "image_too_large");
}

#[sqlx::test]
async fn account_has_at_most_20_unattached_images(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for _ in 0..20 {
        fixture.upload_image().await;
    }

    fixture
        .owner
        .post("/images")
        .bytes(create_png().into())
        .await
        .assert_problem(429, "image_limit_reached");
}

#[sqlx::test]
async fn post_cannot_use_the_image_of_another_account(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let other_owner = create_owner(&fixture.app, "other", json!({})).await;
    let image_id = fixture.upload_image().await;

    fixture
        .submit_post(&other_owner, json!({ "imageId": image_id }))
        .await
        .assert_field_error("imageId", "invalid");
}

#[sqlx::test]
async fn two_posts_cannot_share_an_image(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let overrides = json!({ "imageId": fixture.upload_image().await });
    fixture.create_pending_post(overrides.clone()).await;

    fixture
        .submit_post(&fixture.owner, overrides)
        .await
        .assert_field_error("imageId", "invalid");
}

#[sqlx::test]
async fn edit_that_keeps_the_image_keeps_its_files(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let overrides = json!({ "imageId": fixture.upload_image().await });
    let id = fixture.create_pending_post(overrides.clone()).await;

    fixture.edit_post(id, overrides).expect_success().await;

    assert_eq!(fixture.count_stored_files(), FILES_PER_IMAGE);
}

#[sqlx::test]
async fn replacing_an_image_removes_its_files(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture
        .create_pending_post(json!({ "imageId": fixture.upload_image().await }))
        .await;
    let new_image_id = fixture.upload_image().await;

    fixture
        .edit_post(id, json!({ "imageId": new_image_id }))
        .expect_success()
        .await;

    assert_eq!(fixture.count_stored_files(), FILES_PER_IMAGE);
    fixture
        .owner
        .get(&format!("/images/{new_image_id}"))
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn deleting_a_post_removes_its_files(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture
        .create_pending_post(json!({ "imageId": fixture.upload_image().await }))
        .await;

    fixture
        .owner
        .delete(&format!("/posts/{id}"))
        .expect_success()
        .await;

    assert_eq!(fixture.count_stored_files(), 0);
}

#[sqlx::test]
async fn job_removes_only_old_unattached_images(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture
        .create_pending_post(json!({ "imageId": fixture.upload_image().await }))
        .await;
    let abandoned_id = fixture.upload_image().await;
    fixture.app.clock.advance(TimeDelta::hours(25));
    fixture.upload_image().await;

    remove_abandoned_images(fixture.app.state.clone())
        .await
        .unwrap();

    assert_eq!(fixture.count_stored_files(), 2 * FILES_PER_IMAGE);
    fixture
        .owner
        .get(&format!("/images/{abandoned_id}"))
        .await
        .assert_problem(404, "not_found");
}
