use tokio::io::{self, AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

/// An SMTP server on loopback that accepts every message, except to [`REJECTED_EMAIL`].
pub struct SmtpServer {
    pub url: String,
    transcripts: UnboundedReceiver<String>,
}

pub const REJECTED_EMAIL: &str = "rejected@example.com";

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, transcripts) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, transcripts }
    }

    /// Returns the commands, headers and body that the client sent for its next message.
    pub async fn receive_transcript(&mut self) -> String {
        self.transcripts.recv().await.unwrap()
    }
}

/// Returns the line of an email that consists of six digits.
pub fn find_sign_in_code(transcript: &str) -> &str {
    let is_code = |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
    transcript.lines().find(is_code).unwrap()
}

async fn serve_connection(
    mut stream: TcpStream,
    sender: UnboundedSender<String>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = String::new();
    let mut is_reading_data = false;
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        transcript += &format!("{line}\n");
        let reply = match (is_reading_data, line.as_str()) {
            (true, ".") => {
                is_reading_data = false;
                sender.send(std::mem::take(&mut transcript)).unwrap();
                "250 OK".to_owned()
            }
            (true, _) => continue,
            (false, "DATA") => {
                is_reading_data = true;
                "354 Start mail input".to_owned()
            }
            (false, command) if command.contains(REJECTED_EMAIL) => {
                format!("550 No such user {REJECTED_EMAIL}")
            }
            (false, _) => "250 OK".to_owned(),
        };
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
