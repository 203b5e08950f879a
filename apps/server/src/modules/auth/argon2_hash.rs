//! Argon2id with OWASP's parameters (the crate's defaults), stored as PHC strings.
//!
//! The crate's `hash_password` allocates its own memory, which glibc then fragments and keeps:
//! hundreds of megabytes after a burst of sign-ins. These functions supply memory that returns to
//! the system.

use anyhow::Context;
use argon2::password_hash::phc::{Output, PasswordHash, Salt};
use argon2::{ARGON2ID_IDENT, Argon2, Block, Params, Version};

/// Above 32 MiB, glibc always maps an allocation separately and unmaps it when it is freed.
/// Capacity that is never written takes no physical memory.
const MIN_CAPACITY_BYTES: usize = 33 * 1024 * 1024;

pub fn create_hash(password: &str) -> anyhow::Result<String> {
    let params = Params::default();
    let salt = Salt::new(&rand::random::<[u8; 16]>())?;
    let hash = PasswordHash {
        algorithm: ARGON2ID_IDENT,
        version: Some(Version::default().into()),
        params: (&params).try_into()?,
        hash: Some(compute_output(password, &salt, params)?),
        salt: Some(salt),
    };
    Ok(hash.to_string())
}

pub fn verify_hash(password: &str, phc_string: &str) -> anyhow::Result<bool> {
    let hash = PasswordHash::new(phc_string)?;
    let salt = hash.salt.context("password_hash has no salt")?;
    let output = compute_output(password, &salt, Params::try_from(&hash)?)?;
    // `Output` compares in constant time.
    Ok(hash.hash == Some(output))
}

fn compute_output(password: &str, salt: &Salt, params: Params) -> anyhow::Result<Output> {
    let mut memory = Vec::with_capacity(MIN_CAPACITY_BYTES / Block::SIZE);
    memory.resize(params.block_count(), Block::new());
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    Argon2::from(params).hash_password_into_with_memory(
        password.as_bytes(),
        salt,
        &mut output,
        &mut memory,
    )?;
    Ok(Output::new(&output)?)
}

#[cfg(test)]
mod tests {
    use argon2::{PasswordHasher, PasswordVerifier};

    use super::*;

    #[test]
    fn created_hash_is_accepted_by_the_crate() {
        let hash = create_hash("a password").unwrap();

        assert!(Argon2::default().verify_password(b"a password", hash.as_str()).is_ok());
    }

    #[test]
    fn hash_of_the_crate_matches_only_its_password() {
        let hash = Argon2::default().hash_password(b"a password").unwrap().to_string();

        assert!(verify_hash("a password", &hash).unwrap());
        assert!(!verify_hash("another password", &hash).unwrap());
    }
}
