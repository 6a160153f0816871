/** Stands in for the mail and SMS senders. `onMessage` is called with each message. */
export const createMailbox = (onMessage) => {
  const messages = [];
  return {
    messages,
    send: async (message) => {
      messages.push(message);
      onMessage?.(message);
    },
    /** Returns the last sign-in code that was sent to an email address or a phone number. */
    readCode: (recipient) =>
      messages
        .filter(({ to }) => to === recipient.toLowerCase())
        .map(({ subject, text }) => /\b\d{6}\b/.exec(subject ?? text)?.[0])
        .findLast(Boolean),
  };
};
