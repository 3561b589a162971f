//! Re-encodes an upload as JPEG, which drops its metadata.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Rgb, RgbImage};

const MAX_PIXEL_COUNT: u64 = 25_000_000;
const FULL_EDGE_PIXELS: u32 = 1280;
const THUMBNAIL_EDGE_PIXELS: u32 = 400;
const JPEG_QUALITY: u8 = 78;
const JPEG_START_OF_SCAN: u8 = 0xDA;
const JPEG_END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

#[derive(Debug, thiserror::Error)]
pub enum EncodingError {
    #[error("the body is not a valid JPEG, PNG or WebP image")]
    InvalidImage(#[from] ImageError),
    #[error("the JPEG image has no end marker")]
    TruncatedJpeg,
    #[error("the image has {width} x {height} pixels; the maximum is {MAX_PIXEL_COUNT}")]
    TooManyPixels { width: u32, height: u32 },
}

pub struct EncodedImage {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Decodes `upload`, applies its EXIF orientation and encodes both sizes. CPU-bound.
pub fn encode_image(upload: &[u8]) -> Result<EncodedImage, EncodingError> {
    let format = image::guess_format(upload)?;
    if format == ImageFormat::Jpeg && !has_jpeg_end_marker(upload) {
        return Err(EncodingError::TruncatedJpeg);
    }
    let mut decoder = ImageReader::with_format(Cursor::new(upload), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(EncodingError::TooManyPixels { width, height });
    }
    let orientation = decoder.orientation()?;

    let mut full = downscale_image(DynamicImage::from_decoder(decoder)?, FULL_EDGE_PIXELS);
    full.apply_orientation(orientation);
    Ok(EncodedImage {
        full: encode_jpeg(&full)?,
        thumbnail: encode_jpeg(&downscale_image(full, THUMBNAIL_EDGE_PIXELS))?,
    })
}

/// The decoder accepts a truncated JPEG and fills the missing rows with grey. The search skips the
/// header segments, because an EXIF thumbnail has an end marker of its own.
fn has_jpeg_end_marker(jpeg: &[u8]) -> bool {
    let mut remainder = jpeg.get(2..).unwrap_or_default();
    while let [0xFF, marker @ 0xC0..=0xFE, high_byte, low_byte, ..] = *remainder
        && marker != JPEG_START_OF_SCAN
    {
        let segment_length = usize::from(u16::from_be_bytes([high_byte, low_byte]));
        remainder = remainder.get(2 + segment_length..).unwrap_or_default();
    }
    remainder.windows(2).any(|bytes| bytes == JPEG_END_OF_IMAGE)
}

fn downscale_image(image: DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge {
        return image;
    }
    image.thumbnail(max_edge, max_edge)
}

fn encode_jpeg(image: &DynamicImage) -> Result<Vec<u8>, ImageError> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&flatten_alpha(image))?;
    Ok(jpeg)
}

/// Composites `image` over white. Dropping the alpha channel would turn transparent areas black.
fn flatten_alpha(image: &DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.to_rgb8();
    }
    let rgba = image.to_rgba8();
    RgbImage::from_fn(rgba.width(), rgba.height(), |x, y| {
        let [red, green, blue, alpha] = rgba.get_pixel(x, y).0;
        let opacity = f32::from(alpha) / 255.0;
        Rgb([red, green, blue]
            .map(|value| (f32::from(value) * opacity + 255.0 * (1.0 - opacity)) as u8))
    })
}

#[cfg(test)]
mod tests {
    use image::{GenericImageView, ImageEncoder};
    use proptest::prelude::*;

    use super::*;

    /// A little-endian TIFF block whose only tag is orientation 6 (rotate 90 degrees).
    const ROTATED_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

    fn create_png(image: DynamicImage) -> Vec<u8> {
        let mut png = Cursor::new(Vec::new());
        image.write_to(&mut png, ImageFormat::Png).unwrap();
        png.into_inner()
    }

    fn create_rotated_jpeg() -> Vec<u8> {
        let mut jpeg = Vec::new();
        let mut encoder = JpegEncoder::new(&mut jpeg);
        encoder.set_exif_metadata(ROTATED_EXIF.to_vec()).unwrap();
        encoder.encode_image(&RgbImage::new(40, 20)).unwrap();
        jpeg
    }

    fn read_dimensions(jpeg: &[u8]) -> (u32, u32) {
        image::load_from_memory(jpeg).unwrap().dimensions()
    }

    #[test]
    fn large_image_is_downscaled_to_both_sizes() {
        let encoded = encode_image(&create_png(DynamicImage::new_rgb8(2560, 64))).unwrap();
        assert_eq!(read_dimensions(&encoded.full), (1280, 32));
        assert_eq!(read_dimensions(&encoded.thumbnail), (400, 10));
    }

    #[test]
    fn exif_orientation_is_applied() {
        let encoded = encode_image(&create_rotated_jpeg()).unwrap();
        assert_eq!(read_dimensions(&encoded.full), (20, 40));
    }

    #[test]
    fn exif_metadata_is_removed() {
        let contains_exif = |jpeg: &[u8]| jpeg.windows(4).any(|bytes| bytes == b"Exif");
        let upload = create_rotated_jpeg();
        assert!(contains_exif(&upload));
        assert!(!contains_exif(&encode_image(&upload).unwrap().full));
    }

    #[test]
    fn transparent_pixels_become_white() {
        let encoded = encode_image(&create_png(DynamicImage::new_rgba8(8, 8))).unwrap();
        let decoded = image::load_from_memory(&encoded.full).unwrap();
        assert_eq!(decoded.get_pixel(0, 0).0, [255; 4]);
    }

    #[test]
    fn oversized_dimensions_are_refused_from_the_header() {
        let mut jpeg = create_rotated_jpeg();
        let frame_offset = jpeg
            .windows(2)
            .position(|bytes| bytes == [0xFF, 0xC0])
            .unwrap();
        let dimensions = [5001_u16.to_be_bytes(), 5000_u16.to_be_bytes()].concat();
        jpeg[frame_offset + 5..frame_offset + 9].copy_from_slice(&dimensions);
        assert!(matches!(
            encode_image(&jpeg),
            Err(EncodingError::TooManyPixels {
                width: 5000,
                height: 5001
            })
        ));
    }

    #[test]
    fn truncated_jpeg_is_refused_although_its_exif_thumbnail_is_complete() {
        let mut jpeg = Vec::new();
        let mut encoder = JpegEncoder::new(&mut jpeg);
        encoder
            .set_exif_metadata([ROTATED_EXIF, &create_rotated_jpeg()].concat())
            .unwrap();
        encoder.encode_image(&RgbImage::new(200, 200)).unwrap();
        jpeg.truncate(jpeg.len() - 100);

        assert!(image::load_from_memory(&jpeg).is_ok());
        assert!(matches!(
            encode_image(&jpeg),
            Err(EncodingError::TruncatedJpeg)
        ));
    }

    #[test]
    fn jpeg_with_appended_video_data_is_accepted() {
        let motion_photo = [&create_rotated_jpeg(), b"ftypmp42".as_slice()].concat();
        assert!(encode_image(&motion_photo).is_ok());
    }

    proptest! {
        #![proptest_config(crate::text::build_seeded_config())]

        #[test]
        fn truncated_png_is_refused(length in 0_usize..60) {
            let png = create_png(DynamicImage::new_rgb8(32, 32));
            prop_assert!(matches!(encode_image(&png[..length]), Err(EncodingError::InvalidImage(_))));
        }
    }
}
