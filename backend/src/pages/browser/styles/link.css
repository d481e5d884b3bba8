.skeleton-title {
  inline-size: 60%;
  block-size: 28px;
}

.skeleton-card {
  block-size: 168px;
  border-radius: 24px;
}

.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--fill);
  font: 700 0.8125rem/1.5 var(--heading-font);
}

.badge.is-active {
  background: var(--success-tint);
  color: var(--success);
}

.badge.is-depleted {
  background: var(--accent-tint);
  color: var(--accent);
}

.figure {
  font-size: 1.75rem;
}

.meter {
  --meter-color: var(--success);
  display: block;
  inline-size: 100%;
  block-size: 12px;
  margin-block: 8px 16px;
  overflow: hidden;
  border: 0;
  border-radius: 6px;
  appearance: none;
  background: var(--fill);
}

.meter.is-low {
  --meter-color: var(--warning);
}

.meter.is-critical {
  --meter-color: var(--accent);
}

.meter::-webkit-progress-bar {
  background: var(--fill);
}

.meter::-webkit-progress-value {
  border-radius: 6px;
  background: var(--meter-color);
}

.meter::-moz-progress-bar {
  border-radius: 6px;
  background: var(--meter-color);
}

.stops {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
  gap: 8px;
  padding: 0;
}

.stop {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.qr-code {
  align-self: center;
  inline-size: 220px;
  block-size: 220px;
  border-radius: 12px;
}

.codes {
  padding-inline: 16px 4px;
  border-radius: 16px;
  background: var(--fill);
}

.code-row {
  padding-block: 8px;
}

.code {
  font-weight: 500;
  user-select: all;
}

.copy-button {
  display: grid;
  flex: none;
  place-items: center;
  min-inline-size: 48px;
  min-block-size: 48px;
  border: 0;
  background: none;
  color: var(--accent);
  cursor: pointer;
}

.copy-button .badge,
.copy-button.is-copied .icon {
  display: none;
}

.copy-button.is-copied .badge {
  display: block;
}
