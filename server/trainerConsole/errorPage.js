import { prepareErrorReply } from '../errorHandler.js';
import { renderPage } from './renderPage.js';

const DEFAULT_TEXT = { title: 'Something went wrong', advice: 'Go back and try again.' };
const TEXT_BY_STATUS = {
  401: { title: 'You’ve been signed out', advice: 'Open the inbox to sign in again.' },
  403: { title: 'This form has expired', advice: 'Go back, reload the page and try again.' },
  404: { title: 'Conversation not found', advice: 'The member may have deleted their account.' },
  429: { title: 'Too many attempts', advice: 'Wait a while and try again.' },
};

/** Shows the `draft` of a reply that failed, so that the trainer can copy it. */
export async function renderErrorPage(error, request, reply) {
  prepareErrorReply(error, reply);
  // The API has no code for a failed CSRF check, so the plugin's status is kept.
  if (error.statusCode === 403) reply.code(403);
  const text = TEXT_BY_STATUS[reply.statusCode] ?? DEFAULT_TEXT;
  return renderPage(reply, 'error', { ...text, draft: request.body?.draft });
}
