import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_RECIPIENT = 'rejected@example.com';

/** Starts an SMTP server on loopback that records each mail as `{ recipients, source }`. */
export async function startSmtpInbox() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Signs in to a production server. Returns the sign-in response with the mailed `code`. */
export async function signInByMail({ server, inbox, email }) {
  await server.request('POST /auth/code', { payload: { email } });
  const { source } = inbox.mails.findLast(({ recipients }) => recipients.includes(email));
  const [, code] = /code is (\d+)/.exec(source);
  const { body } = await server.request('POST /auth/verify', { payload: { email, code } });
  return { ...body, code };
}
