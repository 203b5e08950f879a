//! The rotating bus code, `busId|window|hmac`.

use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const WINDOW_MS: i64 = 30_000;
const SIGNATURE_BYTES: usize = 8;

/// A scanned code whose signature has not been checked yet.
pub struct ScannedCode {
    pub bus_id: Uuid,
    window: i64,
    signature: [u8; SIGNATURE_BYTES],
}

/// 256 random bits, as hexadecimal text.
pub fn generate_secret() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

pub fn build_code(bus_id: Uuid, qr_secret: &str, now: DateTime<Utc>) -> String {
    let window = get_window(now);
    let digest = build_mac(bus_id, window, qr_secret).finalize().into_bytes();
    format!("{bus_id}|{window}|{}", hex::encode(&digest[..SIGNATURE_BYTES]))
}

pub fn get_remaining_window_ms(now: DateTime<Utc>) -> i64 {
    WINDOW_MS - now.timestamp_millis().rem_euclid(WINDOW_MS)
}

pub fn parse_code(code: &str) -> Option<ScannedCode> {
    let (bus_id, remainder) = code.split_once('|')?;
    let (window, signature) = remainder.split_once('|')?;
    Some(ScannedCode {
        bus_id: bus_id.parse().ok()?,
        window: window.parse().ok()?,
        signature: hex::decode(signature).ok()?.try_into().ok()?,
    })
}

impl ScannedCode {
    /// Checks the signature in constant time, then that the window is the current or the previous one.
    pub fn verify_code(&self, qr_secret: &str, now: DateTime<Utc>) -> ApiResult<()> {
        build_mac(self.bus_id, self.window, qr_secret)
            .verify_truncated_left(&self.signature)
            .map_err(|_| build_invalid_code_error("the signature in code does not match"))?;

        let current_window = get_window(now);
        if !(current_window - 1..=current_window).contains(&self.window) {
            let detail = format!("code has window {}; the current window is {current_window}", self.window);
            return Err(ApiError::new(ErrorCode::CodeExpired, "Code expired, scan again.", detail));
        }
        Ok(())
    }
}

pub fn build_invalid_code_error(detail: &str) -> ApiError {
    ApiError::new(ErrorCode::InvalidCode, "This isn't a bus code from your college.", detail)
}

fn get_window(now: DateTime<Utc>) -> i64 {
    now.timestamp_millis().div_euclid(WINDOW_MS)
}

fn build_mac(bus_id: Uuid, window: i64, qr_secret: &str) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(qr_secret.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(format!("{bus_id}|{window}"))
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Expected: `printf '%s' 'BUS_ID|59988000' | openssl dgst -sha256 -hmac 'bus secret'`.
    #[test]
    fn code_matches_an_independently_computed_signature() {
        let bus_id = "0b6f3c1e-5d0a-4c57-9a55-3f1f6d2f8a10".parse().unwrap();
        let now = DateTime::from_timestamp(59_988_000 * 30 + 29, 0).unwrap();

        let code = build_code(bus_id, "bus secret", now);

        assert_eq!(code, "0b6f3c1e-5d0a-4c57-9a55-3f1f6d2f8a10|59988000|85aad1a5f9e786f5");
    }
}
