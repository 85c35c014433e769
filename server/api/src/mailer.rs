use std::time::Duration;

use anyhow::Result;
use async_trait::async_trait;
pub use lettre::Address;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::auth::sign_in_codes::CODE_LIFETIME;

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_sign_in_code(&self, recipient: &Address, code: &str) -> Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_sign_in_code(&self, recipient: &Address, code: &str) -> Result<()> {
        let minutes = CODE_LIFETIME.as_mins();
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.clone().into())
            .subject(format!("{code} is your Homestand sign-in code"))
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Enter this code in Homestand to sign in:\n\n{code}\n\n\
                 It works once, within {minutes} minutes.\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
