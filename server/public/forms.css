form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  margin-top: 20px;
}

label {
  display: block;
  margin-bottom: 8px;
  font-weight: 700;
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--text-secondary);
}

.control > .icon {
  position: absolute;
  left: 16px;
  font-size: 20px;
  pointer-events: none;
}

.control input {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px 12px 46px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  outline-offset: -1px;
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
  /* iOS zooms in on a focused field whose text is smaller than 16px. */
  font-size: 1rem;
}

.control input[name='password'] {
  padding-right: 52px;
}

.control input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.password-toggle {
  position: absolute;
  right: 4px;
  width: 44px;
  height: 44px;
  padding: 11px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font-size: 22px;
  cursor: pointer;
}

.password-toggle .icon {
  display: block;
}

.password-toggle[aria-pressed='true'] .icon-eye-outline,
.password-toggle[aria-pressed='false'] .icon-eye-off-outline {
  display: none;
}

.field-message {
  display: flex;
  gap: 4px;
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.125rem;
}

.field-error {
  color: var(--danger);
}

.field-error .icon {
  font-size: 1.125rem;
}

.field-link {
  align-self: flex-end;
  margin: -12px 0 -16px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 52px;
  margin-top: 8px;
  padding: 12px 20px;
  /* Visible in forced-colours mode, which removes the background. */
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button-danger {
  background: var(--danger);
}

.button[aria-disabled='true']::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

.text-button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  border-radius: 8px;
  text-decoration: none;
}

.text-button:hover {
  text-decoration: underline;
}

a:active,
button:active {
  opacity: 0.75;
}

.alternative {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 8px;
  margin-top: 12px;
  color: var(--text-secondary);
  text-align: center;
}

@media (prefers-reduced-motion: no-preference) {
  .button[aria-disabled='true']::before {
    animation: rotation 0.8s linear infinite;
  }
}

@keyframes rotation {
  to {
    transform: rotate(1turn);
  }
}
