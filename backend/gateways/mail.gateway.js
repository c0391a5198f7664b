import nodemailer from 'nodemailer';
import { ApiError } from '../utils/errors.js';

const SMTP_TIMEOUT_MS = 5000;

export function createMailGateway({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { address: to }, subject, text });
      } catch (error) {
        // An SMTP error's message can quote the recipient, so only its codes are kept.
        const codes = [error.code, error.responseCode].filter(Boolean).join(' ');
        throw new ApiError(
          503,
          'mail_unavailable',
          `the SMTP server did not accept the mail: ${codes}`,
        );
      }
    },
  };
}
