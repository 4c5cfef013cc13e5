/** Keeps sign-in codes in memory instead of sending them. */
export function createDevMailer({ isLogging }) {
  const mails = [];

  async function sendSignInCode({ email, code }) {
    mails.push({ email, code });
    if (isLogging) console.log(`Sign-in code for ${email}: ${code}`);
  }

  /** Returns the latest `{ email, code }` for `email`, or for any address if it is undefined. */
  function findLatestMail(email) {
    return mails.findLast((mail) => email === undefined || mail.email === email);
  }

  return { sendSignInCode, findLatestMail };
}
