//! Turns an upload into the JPEG files that are served: upright, bounded in size, without metadata.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Rgba, RgbaImage, imageops,
};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_SOURCE_EDGE: u32 = 16_384;
const MAX_SOURCE_PIXELS: u64 = 51_000_000;
const FULL_EDGE: u32 = 2560;
const THUMBNAIL_EDGE: u32 = 400;
const JPEG_QUALITY: u8 = 85;

pub struct EncodedPhoto {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// CPU-bound: call it off the async workers.
pub fn convert_photo(upload: &[u8]) -> ApiResult<EncodedPhoto> {
    let format = image::guess_format(upload).map_err(convert_decoding_error)?;
    let mut decoder = ImageReader::with_format(Cursor::new(upload), format)
        .into_decoder()
        .map_err(convert_decoding_error)?;
    check_dimensions(decoder.dimensions())?;
    if format == ImageFormat::Jpeg && !has_jpeg_end_marker(upload) {
        return Err(build_damaged_error("the JPEG data has no end-of-image marker"));
    }

    let orientation = decoder.orientation().map_err(convert_decoding_error)?;
    let source = DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?;
    let mut photo = remove_transparency(shrink_image(source, FULL_EDGE));
    photo.apply_orientation(orientation);

    let full = encode_jpeg(&photo).map_err(ApiError::internal_error)?;
    let thumbnail = encode_jpeg(&shrink_image(photo, THUMBNAIL_EDGE)).map_err(ApiError::internal_error)?;
    Ok(EncodedPhoto { full, thumbnail })
}

fn check_dimensions((width, height): (u32, u32)) -> ApiResult<()> {
    if width.max(height) <= MAX_SOURCE_EDGE && u64::from(width) * u64::from(height) <= MAX_SOURCE_PIXELS {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::AttachmentTooLarge,
        "This photo's resolution is too high. Choose a smaller one.",
        format!(
            "file is {width}x{height}; the limits are {MAX_SOURCE_EDGE} per edge and {MAX_SOURCE_PIXELS} pixels"
        ),
    ))
}

/// The decoder fills in the missing part of a truncated JPEG without reporting it.
fn has_jpeg_end_marker(jpeg: &[u8]) -> bool {
    const START_OF_SCAN: u8 = 0xDA;
    const END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

    // Header segments are skipped, because an Exif thumbnail in them has an end marker of its own.
    let mut remainder = jpeg.get(2..).unwrap_or_default();
    while let [0xFF, marker, length_high, length_low, ..] = *remainder
        && ![START_OF_SCAN, 0xFF].contains(&marker)
    {
        let segment_length = 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
        remainder = remainder.get(segment_length..).unwrap_or_default();
    }
    remainder.windows(2).any(|bytes| bytes == END_OF_IMAGE)
}

fn shrink_image(image: DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge {
        return image;
    }
    image.thumbnail(max_edge, max_edge)
}

/// JPEG has no alpha channel. Dropping it would turn dark writing on a transparent page all black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image.into_rgb8().into();
    }
    let mut page = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut page, &image.into_rgba8(), 0, 0);
    DynamicImage::from(page).into_rgb8().into()
}

fn encode_jpeg(image: &DynamicImage) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Unsupported(_) => ApiError::new(
            ErrorCode::UnsupportedAttachment,
            "Only photos can be attached: JPEG, PNG or WebP.",
            format!("file: {error}"),
        ),
        _ => build_damaged_error(&error.to_string()),
    }
}

fn build_damaged_error(cause: &str) -> ApiError {
    let title = "This photo is damaged or incomplete. Take or choose it again.";
    ApiError::new(ErrorCode::UnsupportedAttachment, title, format!("file: {cause}"))
}
