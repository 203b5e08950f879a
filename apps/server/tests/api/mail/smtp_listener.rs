//! A minimal SMTP server on loopback that records the messages it accepts.

use std::net::SocketAddr;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use tokio::io::{self, AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

pub struct SmtpListener {
    pub address: SocketAddr,
    pub messages: UnboundedReceiver<String>,
    is_refusing: Arc<AtomicBool>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let (sender, messages) = unbounded_channel();
        let is_refusing = Arc::new(AtomicBool::new(false));
        let result =
            Self { address: listener.local_addr().unwrap(), messages, is_refusing: is_refusing.clone() };
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone(), is_refusing.clone()));
            }
        });
        result
    }

    /// While set, every message gets a temporary failure.
    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::SeqCst);
    }

    /// The messages accepted since the last call.
    pub fn take_messages(&mut self) -> Vec<String> {
        std::iter::from_fn(|| self.messages.try_recv().ok()).collect()
    }
}

async fn serve_connection(
    stream: TcpStream,
    sender: UnboundedSender<String>,
    is_refusing: Arc<AtomicBool>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let reply = match command.split(' ').next() {
            Some("MAIL") if is_refusing.load(Ordering::SeqCst) => "451 try again later\r\n",
            Some("QUIT") => "221 closing\r\n",
            Some("DATA") => {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                sender.send(message).map_err(io::Error::other)?;
                "250 accepted\r\n"
            }
            _ => "250 ok\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
