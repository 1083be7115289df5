/* global document, window */

/** No event reports a cancelled navigation, so the submit button is enabled again after this time. */
const SUBMISSION_TIMEOUT_MS = 15_000;

function enablePasswordToggle(toggle) {
  const input = toggle.parentElement.querySelector('input');

  function setPasswordVisibility(isVisible) {
    input.type = isVisible ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(isVisible));
  }

  toggle.hidden = false;
  toggle.addEventListener('click', () => setPasswordVisibility(input.type === 'password'));
  // Keeps the focus, and with it the keyboard, on the input.
  toggle.addEventListener('mousedown', (event) => event.preventDefault());
  // Browsers offer to save a password only from an input of that type.
  input.form.addEventListener('submit', () => setPasswordVisibility(false));
}

function preventRepeatedSubmission(form) {
  const button = form.querySelector('[type="submit"]');
  const enableButton = () => button.removeAttribute('aria-disabled');

  form.addEventListener('submit', (event) => {
    if (button.hasAttribute('aria-disabled')) return event.preventDefault();
    button.setAttribute('aria-disabled', 'true');
    window.setTimeout(enableButton, SUBMISSION_TIMEOUT_MS);
  });
  // The Back button restores the page as it was during the submission.
  window.addEventListener('pageshow', enableButton);
}

document.querySelectorAll('.password-toggle').forEach(enablePasswordToggle);
document.querySelectorAll('form').forEach(preventRepeatedSubmission);
