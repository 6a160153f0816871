import { createServer } from "node:http";

const formatMessage = ({ to, subject = "SMS", text }) => `To: ${to}\n${subject}\n\n${text}`;

/** Serves the mailbox as plain text, newest first, to this computer only. */
export const serveMailboxPage = (mailbox, port) =>
  createServer((_request, response) => {
    response.writeHead(200, { "content-type": "text/plain; charset=utf-8", refresh: "3" });
    response.end(
      ["Trivet development mailbox", ...mailbox.messages.map(formatMessage).reverse()].join(
        `\n\n${"─".repeat(60)}\n\n`,
      ),
    );
  }).listen(port, "127.0.0.1");
