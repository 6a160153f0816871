import nodemailer from "nodemailer";

/**
 * @typedef {{ send(message: { to: string, subject: string, text: string }): Promise<void> }} MailSender
 * @typedef {{ send(message: { to: string, text: string }): Promise<void> }} SmsSender
 */

const TIMEOUT_MS = 10000;

/** @returns {MailSender} */
export const createSmtpSender = ({ smtpUrl, mailFrom }) => {
  // nodemailer reads transport options from the URL's query.
  const url = new URL(smtpUrl);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: async (message) => {
      await transport.sendMail(message);
    },
  };
};
