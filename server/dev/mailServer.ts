import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The 6-digit sign-in code in the text. */
  code: string | undefined;
}

export interface MailServer {
  url: string;
  mails: ReceivedMail[];
  /** Returns the code in the latest mail to `address`. */
  getLatestCode(address: string): string;
  close(): Promise<void>;
}

interface MailServerOptions {
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts an SMTP server on loopback that keeps each mail and delivers none. */
export async function startMailServer({
  port = 0,
  onMail,
}: MailServerOptions = {}): Promise<MailServer> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, acceptMail) {
      const { subject = "", text = "", html } = await simpleParser(stream);
      const to = session.envelope.rcptTo[0]?.address ?? "";
      const mail = { to, subject, text, html: html || "", code: text.match(/\b\d{6}\b/)?.[0] };
      mails.push(mail);
      onMail?.(mail);
      acceptMail();
    },
  });
  // A client that disconnects in mid-command is reported as an error of the server.
  smtpServer.on("error", () => undefined);
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    mails,
    getLatestCode(address) {
      const code = mails.findLast((mail) => mail.to === address)?.code;
      if (!code) throw new Error(`no sign-in code was mailed to ${address}`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
