/* eslint-env browser */
import {
  clearFieldError,
  clearRequestError,
  showFieldError,
  showRequestError,
} from './replyErrors.js';
import {initializeSignatureField} from './signatureField.js';

const REQUEST_TIMEOUT_MS = 30000;

/** Resolves to null on success, and otherwise to `{code, details}`. */
async function postReply(url, values) {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(values),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return response.ok ? null : await response.json();
  } catch {
    return {code: 'needs-connection'};
  }
}

function setBusy(form, isBusy) {
  form.ariaBusy = isBusy ? 'true' : null;
  for (const button of form.querySelectorAll('button')) {
    button.disabled = isBusy;
  }
}

async function submitReply(form) {
  const values = Object.fromEntries(new FormData(form));
  const emptyFields = [...form.querySelectorAll('[data-empty-message]')].filter(
    ({id}) => !values[id].trim(),
  );
  for (const {id, dataset} of emptyFields) {
    showFieldError({field: id, message: dataset.emptyMessage});
  }
  if (emptyFields.length > 0) {
    return;
  }

  clearRequestError(form);
  setBusy(form, true);
  const error = await postReply(form.action, values);
  if (error) {
    setBusy(form, false);
    showRequestError(form, error);
    return;
  }
  // The query makes this a page load; a new fragment alone would only scroll.
  location.replace(`?replied=${values.revision}#outcome`);
}

function reloadFromTop() {
  history.scrollRestoration = 'manual';
  location.reload();
}

function openForm(formId) {
  for (const form of document.forms) {
    form.hidden = form.id !== formId;
  }
  document.forms[formId].querySelector('[required]').focus();
}

/** `history.state` survives a reload, also where storage is blocked. */
function persistText(field) {
  field.value ||= history.state?.[field.name] ?? '';
  field.addEventListener('change', () =>
    history.replaceState({...history.state, [field.name]: field.value}, ''),
  );
}

function initializeForm(form) {
  form.addEventListener('submit', async event => {
    event.preventDefault();
    await submitReply(form);
    form.querySelector('[aria-invalid]')?.focus();
  });
  form.addEventListener('input', ({target}) => clearFieldError(target.name));
  form
    .querySelector('[data-opens]')
    .addEventListener('click', ({currentTarget}) =>
      openForm(currentTarget.dataset.opens),
    );
  form.querySelector('.reload').addEventListener('click', reloadFromTop);
  persistText(form.querySelector('[required]'));
  setBusy(form, false);
}

initializeSignatureField(document.getElementById('signature'));
for (const form of document.forms) {
  initializeForm(form);
}
