* {
  box-sizing: border-box;
}

body {
  --text: #1d2126;
  --muted: #59616b;
  --border: #c5cad1;
  --divider: #e6e8eb;
  --surface: #f6f7f8;
  --danger: #b3261e;
  margin: 0;
  background: #fff;
  color: var(--text);
  font:
    16px/1.5 'Helvetica Neue',
    Helvetica,
    Arial,
    sans-serif;
  accent-color: var(--brand);
  overflow-wrap: anywhere;
}

.brand-0 {
  --brand: #0b6157;
}
.brand-1 {
  --brand: #23395d;
}
.brand-2 {
  --brand: #8a3b12;
}
.brand-3 {
  --brand: #5b3a8c;
}
.brand-4 {
  --brand: #2f5d1e;
}
.brand-5 {
  --brand: #8c1d40;
}

header,
main,
footer {
  padding: 12px max(20px, 50% - 320px);
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  border-bottom: 1px solid var(--divider);
}
header .hint {
  margin: 0 0 0 auto;
  white-space: nowrap;
}
footer {
  margin-top: 32px;
  border-top: 1px solid var(--divider);
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 6px;
  background: var(--brand);
  color: #fff;
  font-weight: 700;
}

h1 {
  margin: 8px 0 0;
  font-size: 24px;
  line-height: 1.25;
}
h2 {
  margin: 16px 0 12px;
  font-size: 19px;
  line-height: 1.3;
}
h3 {
  margin: 28px 0 12px;
  font-size: 17px;
}
ul {
  padding-left: 20px;
}
dt,
.hint {
  color: var(--muted);
  font-size: 14px;
}
dd {
  margin: 0 0 12px;
}
.hint,
.error {
  margin: 4px 0 0;
}
.error {
  color: var(--danger);
  font-size: 14px;
}
.eyebrow {
  margin: 16px 0 -12px;
  color: var(--brand);
  font-size: 14px;
  font-weight: 700;
}

.field {
  min-width: 0;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
.field > label:not(.choice),
legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 14px;
  font-weight: 700;
}

:is(.field, .row) > :is(input, select, textarea) {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.field > textarea {
  min-height: 120px;
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--danger);
}
.field .select__control {
  min-height: 44px;
}
::file-selector-button {
  margin-right: 10px;
  padding: 3px 10px;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  color: inherit;
  font-size: 14px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
}
.row > :is(input, select),
.actions > .button {
  flex: 1;
}
.actions {
  margin-top: 24px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding-right: 12px;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
}
.entry {
  display: flow-root;
  margin-bottom: 12px;
  padding: 16px 16px 0;
  border-radius: 6px;
  background: var(--surface);
}
.offscreen {
  position: absolute;
  left: -9999px;
}

.button {
  min-height: 46px;
  padding: 10px 22px;
  border: 1px solid var(--brand);
  border-radius: 4px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.secondary:not([aria-pressed='true']) {
  background: #fff;
  color: var(--brand);
}
.button:is(:active, :disabled) {
  opacity: 0.7;
}

.notice {
  margin-top: 20px;
  padding: 20px 24px;
  border-radius: 6px;
  background: var(--surface);
  text-align: center;
}
.success .notice::before {
  content: '✓';
  display: block;
  width: 52px;
  margin: 8px auto 0;
  border-radius: 50%;
  background: var(--brand);
  color: #fff;
  font-size: 26px;
  line-height: 52px;
}

dialog {
  width: min(480px, 100% - 32px);
  margin-bottom: 16px;
  padding: 4px 20px 20px;
  border: 0;
  border-radius: 8px;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

iframe {
  display: block;
  max-width: 100%;
  border: 0;
}
.embedded-form {
  width: 100%;
  height: 920px;
  border: 1px solid var(--border);
  border-radius: 6px;
}
.captcha-widget {
  display: flex;
  align-items: center;
  height: 100vh;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: var(--surface);
}
