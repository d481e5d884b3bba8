/* The colors are those of mobile/src/theme. */
:root {
  color-scheme: light dark;
  --header-start: #d5201f;
  --header-end: #9c1012;
  --primary: #e60000;
  --on-primary: #ffffff;
  --accent: #d10a0a;
  --accent-tint: #fff1f1;
  --background: #ffffff;
  --card: #ffffff;
  --fill: #f3f3f5;
  --border: #ececef;
  --text: #111111;
  --muted: #5f6673;
  --success: #17753a;
  --success-tint: #eaf7ee;
  --warning: #b45309;
}

/* The other typefaces are in core/fonts. A browser downloads only the fonts that a page uses. */
[data-typeface='urbanist'] {
  --body-font: 'Inter Variable', system-ui, sans-serif;
  --heading-font: 'Urbanist Variable', var(--body-font);
}

[data-typeface='inter'] {
  --body-font: 'Inter Variable', system-ui, sans-serif;
  --heading-font: var(--body-font);
}

[data-typeface] {
  font-family: var(--body-font);
}

@media (prefers-color-scheme: dark) {
  :root {
    --header-start: #9c1517;
    --header-end: #560a0c;
    --accent: #ff7a73;
    --accent-tint: #341a1c;
    --background: #111114;
    --card: #1c1c21;
    --fill: #2a2a31;
    --border: #2e2e36;
    --text: #f5f5f7;
    --muted: #a1a6b0;
    --success: #4cd080;
    --success-tint: #14301f;
    --warning: #fbbf24;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-block-size: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.45 var(--body-font);
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  font-family: var(--heading-font);
  font-weight: 700;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
}

hr {
  margin-block: 12px;
  border: 0;
  border-block-start: 1px solid var(--border);
}

a {
  color: var(--accent);
}

.header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding-block: max(16px, env(safe-area-inset-top)) 40px;
  background: linear-gradient(200deg, var(--header-start), var(--header-end));
  color: var(--on-primary);
  font:
    700 1.5rem 'Urbanist Variable',
    sans-serif;
  text-transform: lowercase;
}

.logo {
  inline-size: 32px;
}

.sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  inline-size: 100%;
  max-inline-size: 480px;
  margin-block-start: -24px;
  margin-inline: auto;
  padding: 20px 20px max(8px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--background);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.row:not(.code-row) {
  flex-wrap: wrap;
  row-gap: 4px;
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}

.centered {
  text-align: center;
}

.visually-hidden {
  position: absolute;
  inline-size: 1px;
  block-size: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
