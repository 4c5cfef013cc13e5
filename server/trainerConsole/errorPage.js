import { prepareErrorReply } from '../errorHandler.js';
import { renderPage } from './renderPage.js';

const DEFAULT_TEXT = { title: 'Something went wrong', advice: 'Go back and try again.' };
const TEXT_BY_STATUS = {
  403: { title: 'This form has expired', advice: 'Go back, reload the page and try again.' },
  404: { title: 'Conversation not found', advice: 'The member may have deleted their account.' },
  429: { title: 'Too many attempts', advice: 'Wait a while and try again.' },
};

export async function renderErrorPage(error, request, reply) {
  prepareErrorReply(error, reply);
  // The API has no code for a failed CSRF check, so the plugin's status is kept.
  if (error.statusCode === 403) reply.code(403);
  return renderPage(reply, 'error', TEXT_BY_STATUS[reply.statusCode] ?? DEFAULT_TEXT);
}
