import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@quickfire/domain';
import { createTransport } from 'nodemailer';

// Shorter than the app's request timeout, so that the app receives the failure.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendSignInCode({ email, code }) {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: { address: email },
        subject: `${code} is your Quickfire code`,
        text: [
          `Your Quickfire sign-in code is ${code}.`,
          `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this e-mail.',
        ].join('\n\n'),
      });
    } catch (error) {
      // The original error can quote the recipient's address, which must not reach the log.
      throw new Error(`SMTP failure: code ${error.code}, responseCode ${error.responseCode}`);
    }
  }

  return { sendSignInCode };
}
