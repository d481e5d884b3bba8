:root {
  color-scheme: light dark;
  --background: light-dark(#fff, #111114);
  --card: light-dark(#fff, #1c1c21);
  --fill: light-dark(#f3f3f5, #2a2a31);
  --border: light-dark(#ececef, #2e2e36);
  --text: light-dark(#111, #f5f5f7);
  --muted: light-dark(#5f6673, #a1a6b0);
  --accent: light-dark(#d10a0a, #ff7a73);
  --accent-tint: light-dark(#fff1f1, #341a1c);
  --success: light-dark(#17753a, #4cd080);
  --success-tint: light-dark(#eaf7ee, #14301f);
  --gutter: max(20px, 50vw - 560px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px 'Inter Variable',
    sans-serif;
}
h1,
h2,
h3 {
  font-family: 'Urbanist Variable', sans-serif;
}
h1 {
  font-size: 36px;
  line-height: 44px;
}
h2 {
  font-size: 22px;
  line-height: 32px;
}
h3 {
  font-size: 19px;
}
p,
dt {
  color: var(--muted);
  font-size: 13px;
}
a {
  color: var(--accent);
}
code {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--fill);
  font: inherit;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding: 36px var(--gutter) 60px;
  background: linear-gradient(light-dark(#d5201f, #9c1517), light-dark(#9c1012, #560a0c));
}
header :is(h1, p) {
  color: #fff;
}
header .button {
  background: #fff;
  color: #d10a0a;
}

.sheet {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 20px;
  margin-top: -24px;
  padding: 28px var(--gutter);
  border-radius: 24px 24px 0 0;
  background: var(--background);
}
.column {
  display: grid;
  gap: 20px;
  align-content: start;
}
section {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding-block: 5px;
}
.subject {
  color: var(--text);
  font-weight: 600;
}

button,
.button {
  flex: none;
  min-height: 40px;
  padding: 9px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--accent-tint);
  color: var(--accent);
  font:
    700 15px/22px 'Urbanist Variable',
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
button:active,
[aria-busy] {
  opacity: 0.5;
}
button:disabled {
  background: var(--fill);
  color: var(--muted);
  cursor: default;
}
[role='switch'] {
  display: flex;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  padding-inline: 0;
  background: none;
  color: var(--text);
  font: inherit;
}
[role='switch']::after {
  content: '';
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 10px, transparent 10.5px) 0 / 26px no-repeat #8a909b;
}
[aria-checked='true']::after {
  background-color: #e60000;
  background-position: 100%;
}

.esim {
  margin-top: 12px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
.esim dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 16px;
  align-items: baseline;
  margin-bottom: 8px;
}
.esim dd,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
progress {
  width: 100%;
  margin-block: 8px 12px;
  accent-color: var(--success);
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--fill);
  font-size: 13px;
  font-weight: 600;
  text-transform: capitalize;
}
.badge.active {
  background: var(--success-tint);
  color: var(--success);
}

dialog {
  width: min(720px, 94vw);
  margin: auto;
  padding: 12px;
  border: 0;
  border-radius: 24px;
  background: var(--card);
}
dialog::backdrop {
  background: #0008;
}
dialog form {
  margin-bottom: 8px;
  text-align: end;
}
dialog iframe {
  width: 100%;
  height: 78vh;
  border: 0;
  border-radius: 14px;
}
#error:not(:empty) {
  position: fixed;
  inset: auto var(--gutter) 20px;
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--text);
  color: var(--background);
}

.preview {
  display: grid;
  gap: 12px;
  place-content: center;
  height: 100dvh;
  background: var(--fill);
  text-align: center;
}
.preview iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 84px);
  border: 8px solid #000;
  border-radius: 36px;
  background: var(--background);
}
