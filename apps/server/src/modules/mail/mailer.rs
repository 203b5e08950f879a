use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncFileTransport, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Notify;

use super::repository::PendingMail;
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};

enum Transport {
    Smtp(AsyncSmtpTransport<Tokio1Executor>),
    Directory(AsyncFileTransport<Tokio1Executor>),
}

pub struct Mailer {
    transport: Option<Transport>,
    sender: Option<Mailbox>,
    delivery_request: Notify,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = match (&config.smtp_url, &config.mail_directory) {
            (Some(url), _) => {
                let builder =
                    AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("SMTP_URL is not valid")?;
                Some(Transport::Smtp(builder.build()))
            }
            (None, Some(directory)) => {
                std::fs::create_dir_all(directory)
                    .with_context(|| format!("cannot create MAIL_DIRECTORY {}", directory.display()))?;
                Some(Transport::Directory(AsyncFileTransport::new(directory)))
            }
            (None, None) => None,
        };
        Ok(Self { transport, sender: config.mail_from.clone(), delivery_request: Notify::new() })
    }

    pub fn is_configured(&self) -> bool {
        self.transport.is_some()
    }

    /// Fails with `mail_not_configured`; `advice` tells the user what to do instead.
    pub fn require_transport(&self, advice: &str) -> ApiResult<()> {
        if self.is_configured() {
            return Ok(());
        }
        let title = format!("This institution doesn't send email. {advice}");
        Err(ApiError::new(ErrorCode::MailNotConfigured, title, "SMTP_URL is not set"))
    }

    /// Wakes the mail worker. Call it after committing mail to the outbox.
    pub fn request_delivery(&self) {
        self.delivery_request.notify_one();
    }

    pub(super) async fn wait_for_delivery_request(&self) {
        self.delivery_request.notified().await;
    }

    pub(super) async fn send_mail(&self, mail: &PendingMail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone().context("MAIL_FROM is not set")?)
            .to(Mailbox::new(None, mail.email.parse()?))
            .message_id(None)
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body.clone())?;
        match self.transport.as_ref().context("SMTP_URL is not set")? {
            Transport::Smtp(transport) => drop(transport.send(message).await?),
            Transport::Directory(transport) => drop(transport.send(message).await?),
        }
        Ok(())
    }
}
