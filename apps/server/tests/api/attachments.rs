use axum_test::TestResponse;
use chrono::TimeDelta;
use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, RgbImage, RgbaImage};
use semestra_server::modules::attachments::cleanup::delete_unreferenced_photos;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{College, ResponseExt, TestUser, build_photo};

const MAX_PHOTO_BYTES: usize = 10_485_760;

/// Exif data with orientation 6: the stored pixels must be turned a quarter clockwise.
const SIDEWAYS_EXIF: &[u8] =
    b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 12.97N 77.59E";

fn build_sideways_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(SIDEWAYS_EXIF.to_vec()).unwrap();
    RgbImage::new(width, height).write_with_encoder(encoder).unwrap();
    jpeg
}

async fn upload_and_download(user: &TestUser, file: Vec<u8>, size: &str) -> Vec<u8> {
    let id = Uuid::new_v4();
    user.post_file(&format!("/attachments?id={id}"), file).await.assert_status_success();
    user.get(&format!("/attachments/{id}?size={size}")).await.into_bytes().to_vec()
}

async fn download_photo(user: &TestUser, id: Uuid) -> TestResponse {
    user.get(&format!("/attachments/{id}")).await
}

fn count_stored_files(college: &College) -> usize {
    college.app.storage_directory.path().join(college.id.to_string()).read_dir().unwrap().count()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn sideways_photo_is_served_upright(pool: PgPool) {
    let college = College::new(pool).await;

    let served = upload_and_download(&college.admin, build_sideways_jpeg(40, 20), "full").await;

    assert_eq!(image::load_from_memory(&served).unwrap().dimensions(), (20, 40));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn metadata_is_removed(pool: PgPool) {
    let college = College::new(pool).await;

    let served = upload_and_download(&college.admin, build_sideways_jpeg(40, 20), "full").await;

    assert!(!String::from_utf8_lossy(&served).contains("12.97N"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn thumbnail_keeps_the_aspect_ratio(pool: PgPool) {
    let college = College::new(pool).await;

    let served =
        upload_and_download(&college.admin, build_photo(800, 100, ImageFormat::Png), "thumbnail").await;

    assert_eq!(image::load_from_memory(&served).unwrap().dimensions(), (400, 50));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn transparent_background_becomes_white(pool: PgPool) {
    let college = College::new(pool).await;
    let mut png = std::io::Cursor::new(Vec::new());
    RgbaImage::new(8, 8).write_to(&mut png, ImageFormat::Png).unwrap();

    let served = upload_and_download(&college.admin, png.into_inner(), "full").await;

    assert_eq!(image::load_from_memory(&served).unwrap().get_pixel(4, 4).0, [255; 4]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn size_limit_is_exactly_ten_mebibytes(pool: PgPool) {
    let college = College::new(pool).await;
    let mut file = build_photo(8, 8, ImageFormat::Jpeg);
    file.resize(MAX_PHOTO_BYTES, 0);
    college.admin.post_file("/attachments", file.clone()).await.assert_status_success();

    file.push(0);

    college.admin.post_file("/attachments", file).await.assert_problem(413, "attachment_too_large");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn file_that_is_not_a_photo_is_refused(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.post_file("/attachments", b"%PDF-1.7".to_vec()).await;

    response.assert_problem(422, "unsupported_attachment");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn truncated_photo_is_refused(pool: PgPool) {
    let college = College::new(pool).await;
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let mut file = build_photo(200, 200, format);
        file.truncate(file.len() / 2);

        college.admin.post_file("/attachments", file).await.assert_problem(422, "unsupported_attachment");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn absurd_dimensions_are_refused(pool: PgPool) {
    let college = College::new(pool).await;

    let response = college.admin.post_file("/attachments", build_photo(20_000, 1, ImageFormat::Png)).await;

    response.assert_problem(413, "attachment_too_large");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeated_upload_keeps_the_first_photo(pool: PgPool) {
    let college = College::new(pool).await;
    let id = college.admin.upload_photo().await;
    let first_photo = download_photo(&college.admin, id).await.into_bytes();

    let other_photo = build_photo(16, 16, ImageFormat::Jpeg);
    college.admin.post_file(&format!("/attachments?id={id}"), other_photo).await.assert_status_success();

    assert_eq!(download_photo(&college.admin, id).await.into_bytes(), first_photo);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn submission_photo_is_visible_only_to_its_author_and_the_course_staff(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let classmate = college.create_student("Daniel Okafor", class.section_id).await;
    let other_faculty = college.create_user("faculty", "Imran Khan").await;
    let id = class.student.upload_photo().await;
    class.student.submit_work(class.create_assignment().await, &[id]).await;

    for (user, expected_status) in [
        (&class.student, 200),
        (&class.faculty, 200),
        (&college.admin, 200),
        (&classmate, 403),
        (&other_faculty, 403),
    ] {
        assert_eq!(download_photo(user, id).await.status_code(), expected_status);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn content_photo_is_visible_only_within_its_course(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let other_class = college.create_class("CS302").await;
    let id = class.faculty.upload_photo().await;
    class.create_content("Paging", &[id]).await;

    download_photo(&class.student, id).await.assert_status_ok();
    download_photo(&other_class.student, id).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn another_users_upload_cannot_be_attached(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let id = class.faculty.upload_photo().await;

    let work = json!({"assignmentId": class.create_assignment().await, "text": "", "attachmentIds": [id]});

    class.student.post("/submissions", work).await.assert_problem(422, "attachment_missing");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn unavailable_store_is_a_clear_error(pool: PgPool) {
    let college = College::new(pool).await;
    // A file in place of the tenant's directory makes every write fail.
    std::fs::write(college.app.storage_directory.path().join(college.id.to_string()), "").unwrap();

    let response = college.admin.post_file("/attachments", build_photo(8, 8, ImageFormat::Jpeg)).await;

    response.assert_problem(503, "storage_unavailable");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn cleanup_removes_only_old_unreferenced_photos(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let (attached_id, abandoned_id) =
        (class.faculty.upload_photo().await, class.faculty.upload_photo().await);
    class.create_content("Paging", &[attached_id]).await;
    college.app.clock.advance_time(TimeDelta::hours(25));
    let recent_id = class.faculty.upload_photo().await;

    delete_unreferenced_photos(&college.app.state).await.unwrap();

    for (id, expected_status) in [(attached_id, 200), (recent_id, 200), (abandoned_id, 404)] {
        assert_eq!(download_photo(&class.faculty, id).await.status_code(), expected_status);
    }
    assert_eq!(count_stored_files(&college), 4, "a full photo and a thumbnail for each of the two");
}
