/* eslint-env browser */

// Shows a spinner while the server creates the checkout.
addEventListener('submit', ({target}) =>
  target.setAttribute('aria-busy', 'true'),
);

// The back button can restore the page as it was when it was left.
addEventListener('pageshow', () =>
  document.querySelector('[aria-busy]')?.removeAttribute('aria-busy'),
);
