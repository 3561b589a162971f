//! A mock of Google's key set and token issuer.

use std::sync::LazyLock;

use aws_lc_rs::rand::SystemRandom;
use aws_lc_rs::rsa::KeySize;
use aws_lc_rs::signature::{KeyPair, RSA_PKCS1_SHA256, RsaKeyPair};
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD as BASE64;
use serde_json::{Value, json};
use wiremock::matchers::method;
use wiremock::{Mock, MockServer, ResponseTemplate};

pub const CLIENT_ID: &str = "test-client.apps.googleusercontent.com";

pub static SIGNING_KEY: LazyLock<SigningKey> = LazyLock::new(|| SigningKey::generate("key-1"));

pub struct SigningKey {
    id: &'static str,
    key_pair: RsaKeyPair,
}

impl SigningKey {
    pub fn generate(id: &'static str) -> Self {
        Self {
            id,
            key_pair: RsaKeyPair::generate(KeySize::Rsa2048).unwrap(),
        }
    }

    pub fn sign_token(&self, claims: &Value) -> String {
        let header = json!({ "alg": "RS256", "typ": "JWT", "kid": self.id });
        let message = format!(
            "{}.{}",
            BASE64.encode(header.to_string()),
            BASE64.encode(claims.to_string())
        );
        let mut signature = vec![0; self.key_pair.public_modulus_len()];
        self.key_pair
            .sign(
                &RSA_PKCS1_SHA256,
                &SystemRandom::new(),
                message.as_bytes(),
                &mut signature,
            )
            .unwrap();
        format!("{message}.{}", BASE64.encode(signature))
    }

    /// Makes this the only key that `server` publishes.
    pub async fn publish(&self, server: &MockServer) {
        let public_key = self.key_pair.public_key();
        let key_set = json!({ "keys": [{
            "kty": "RSA",
            "alg": "RS256",
            "use": "sig",
            "kid": self.id,
            "n": BASE64.encode(public_key.modulus().big_endian_without_leading_zero()),
            "e": BASE64.encode(public_key.exponent().big_endian_without_leading_zero()),
        }] });
        let response = ResponseTemplate::new(200)
            .insert_header("cache-control", "public, max-age=3600")
            .set_body_json(key_set);
        server.reset().await;
        Mock::given(method("GET"))
            .respond_with(response)
            .mount(server)
            .await;
    }
}

pub fn build_claims(subject: &str) -> Value {
    let now = chrono::Utc::now().timestamp();
    json!({
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": subject,
        "name": format!("Name of {subject}"),
        "iat": now,
        "exp": now + 3600,
    })
}
