.icon {
  flex: none;
  inline-size: 20px;
  block-size: 20px;
}

.flag {
  flex: none;
  inline-size: 28px;
  block-size: 28px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 4px 16px rgb(0 0 0 / 4%);
}

.button,
.text-button {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 8px 20px;
  border: 0;
  font-family: var(--heading-font);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  min-block-size: 56px;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.0625rem;
}

.button.is-secondary {
  background: var(--accent-tint);
  color: var(--accent);
}

.text-button {
  min-block-size: 48px;
}

.button:active,
.text-button:active {
  opacity: 0.75;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 40px 12px 24px;
  text-align: center;
}

.message p {
  text-wrap: balance;
  color: var(--muted);
}

.icon-disc {
  margin-block-end: 12px;
  padding: 24px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.icon-disc.is-success {
  background: var(--success-tint);
  color: var(--success);
}

.icon-disc .icon {
  display: block;
  inline-size: 40px;
  block-size: 40px;
}

.skeleton {
  block-size: 52px;
  border-radius: 14px;
  background: var(--fill);
  animation: pulse 1s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.seller {
  margin-block-start: auto;
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
}

.seller-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.seller-links a {
  padding: 15px 8px;
  color: inherit;
}
