use std::io::Cursor;

use axum::http::Method;
use axum_test::TestRequest;
use axum_test::multipart::{MultipartForm, Part};
use image::{ImageFormat, Rgb, RgbImage};
use uuid::Uuid;

use super::{ResponseExt, TestUser};

pub fn build_photo(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x ^ y) as u8]));
    let mut file = Cursor::new(Vec::new());
    image.write_to(&mut file, format).unwrap();
    file.into_inner()
}

impl TestUser {
    pub fn post_file(&self, path: &str, file: Vec<u8>) -> TestRequest {
        let form = MultipartForm::new().add_part("file", Part::bytes(file).file_name("upload"));
        self.build_request(Method::POST, path).multipart(form)
    }

    pub async fn upload_photo(&self) -> Uuid {
        let body = self.post_file("/attachments", build_photo(8, 8, ImageFormat::Jpeg)).await.get_body();
        body["attachmentId"].as_str().unwrap().parse().unwrap()
    }
}
