import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { createMailbox } from "../../dev/stand-ins/mailbox.js";

/** Starts an SMTP server on the loopback interface that delivers to `mailbox`. */
export const startSmtpServer = async () => {
  const mailbox = createMailbox();
  let isAvailable = true;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, session, callback) => {
      const source = await text(stream);
      await mailbox.send({
        to: session.envelope.rcptTo[0].address,
        subject: /^Subject: (.*)$/m.exec(source)[1],
        text: source,
      });
      callback();
    },
  });
  smtp.on("error", () => {});
  smtp.server.on("connection", (socket) => isAvailable || socket.destroy());
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const boundPort = smtp.server.address().port;
  return {
    mailbox,
    /** While unavailable, the server drops every connection and keeps its port. */
    setAvailable: (value) => {
      isAvailable = value;
    },
    url: `smtp://127.0.0.1:${boundPort}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
