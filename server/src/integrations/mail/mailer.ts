import { createTransport } from "nodemailer";
import { SECOND_MS } from "../../clock.ts";
import { ApiError } from "../../http/errors.ts";

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (cause) {
        throw new ApiError("service_unavailable", "the mail server is unavailable", {}, { cause });
      }
    },
  };
}
