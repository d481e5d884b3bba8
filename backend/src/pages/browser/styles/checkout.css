.summary-heading {
  margin-block-end: 4px;
}

.flags {
  display: flex;
  gap: 4px;
}

.flags .flag {
  inline-size: 24px;
  block-size: 24px;
}

.total {
  font-size: 1.375rem;
  white-space: nowrap;
}

.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--accent-tint);
  font-size: 0.875rem;
}

.alert .icon {
  color: var(--accent);
}

.card-form {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.card-form > * {
  flex: 1 1 100%;
}

/* The expiry date and the security code share a line if their labels fit. */
.card-form > .field:not(.field-number) {
  flex-basis: 7.5rem;
}

.skeleton-form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}

.skeleton-form > :first-child,
.skeleton-form > :last-child {
  grid-column: 1 / -1;
}

.skeleton-form > :not(:last-child) {
  margin-block-start: 26px;
}

.skeleton-form > :last-child {
  block-size: 56px;
  border-radius: 24px;
}

.field-label {
  display: block;
  margin-block-end: 6px;
  font: 600 0.9375rem/1.35 var(--heading-font);
  white-space: nowrap;
}

/* A frame whose color scheme differs from its parent's gets an opaque background. */
.field-input {
  block-size: 52px;
  overflow: hidden;
  border: 2px solid transparent;
  border-radius: 14px;
  background: var(--fill);
  color-scheme: light;
}

.field-input.is-focused {
  border-color: var(--text);
}

.field-input:has(+ .field-error:not([hidden])) {
  border-color: var(--accent);
}

.field-error {
  display: flex;
  gap: 4px;
  margin-block-start: 4px;
  color: var(--accent);
  font-size: 0.8125rem;
}

.field-error .icon {
  inline-size: 16px;
}

.when-idle,
.when-paying {
  display: flex;
  align-items: center;
  gap: 8px;
}

.when-paying,
[aria-busy='true'] .when-idle {
  display: none;
}

[aria-busy='true'] .when-paying {
  display: flex;
}

[inert] {
  opacity: 0.5;
  pointer-events: none;
}

.spinner {
  inline-size: 18px;
  block-size: 18px;
  border: 2px solid currentcolor;
  border-block-start-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-block-start: 1px solid var(--border);
  content: '';
}

.method-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  --apple-pay-button-width: 100%;
  --apple-pay-button-height: 48px;
  --apple-pay-button-border-radius: 24px;
  --paypal-button-border-radius: 24px;
}

.method-buttons:empty {
  display: none;
}

.method-buttons > * {
  display: block;
  flex: 1 1 150px;
  block-size: 48px;
}
