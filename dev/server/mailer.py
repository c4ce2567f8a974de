class ConsoleMailer:
    """Prints each message in place of sending it."""

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {body.splitlines()[0]}", flush=True)
