/* eslint-env browser */

const RETRY_MESSAGE =
  'We couldn’t confirm your reply. Check your connection and try again.';

/** Error code → text, for the errors that mean that the page is out of date. */
const STALE_PAGE_MESSAGES = {
  'quote-approved': 'This quote has already been approved.',
  'quote-declined': 'This quote has already been declined.',
  'quote-expired':
    'This quote has expired, so your reply wasn’t saved. Ask us for an up-to-date quote.',
  'quote-revised':
    'This quote has changed since you opened it. Read the latest version before you reply.',
};

export function showFieldError({field, message}) {
  document.getElementById(field).setAttribute('aria-invalid', 'true');
  document.getElementById(`${field}-error`).textContent = message;
}

export function clearFieldError(field) {
  document.getElementById(field).removeAttribute('aria-invalid');
  document.getElementById(`${field}-error`).textContent = '';
}

/** Shows the server's `{code, details}` beside its field or above the buttons. */
export function showRequestError(form, {code, details}) {
  if (code === 'invalid-input') {
    showFieldError(details);
    return;
  }
  const notice = form.querySelector('.request-error');
  const staleMessage = STALE_PAGE_MESSAGES[code];
  notice.hidden = false;
  notice.querySelector('p').textContent = staleMessage ?? RETRY_MESSAGE;
  notice.querySelector('.reload').hidden = !staleMessage;
  notice.scrollIntoView({block: 'nearest'});
}

export function clearRequestError(form) {
  form.querySelector('.request-error').hidden = true;
}
