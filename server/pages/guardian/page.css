:root {
  --ink: #14161a;
  --slate: #5b6472;
  --row: #f3f4f6;
  --action: #2a52e0;
  --danger: #b42318;
  color-scheme: only light;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 520px;
  margin: auto;
  padding: 20px;
  color: var(--ink);
  font:
    16px/22px -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 28px;
  font-weight: 800;
  text-transform: uppercase;
}
main,
form,
.stack {
  display: grid;
  gap: 16px;
}
h1,
h2,
.window b {
  font-weight: 800;
  letter-spacing: -0.025em;
}
h1 {
  margin-top: 4px;
  font-size: 32px;
  line-height: 37px;
}
h2 {
  margin-top: 12px;
  font-size: 20px;
}
p {
  color: var(--slate);
}
.label {
  color: var(--slate);
  font-size: 12px;
  line-height: 16px;
  font-weight: 700;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}
.small,
.problem,
.rows,
.window {
  font-size: 14px;
  line-height: 19px;
}
.small {
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.window {
  padding: 20px;
  border-radius: 24px;
  background: #191b21;
  color: #fff;
}
.window p {
  color: #a7aebc;
}
.window b {
  display: block;
  color: #fff;
  font-size: 34px;
  line-height: 40px;
  font-variant-numeric: tabular-nums;
}
.ends {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.ends > * + * {
  text-align: right;
}
.bar {
  display: flex;
  gap: 4px;
  margin: 8px 0 12px;
}
.bar i {
  min-width: 8px;
  height: 8px;
  border-radius: 4px;
  background: #7fa2ff;
}
.bar i + i {
  background: var(--action);
}

.rows,
.field,
fieldset {
  display: grid;
  gap: 8px;
  padding: 0;
  border: 0;
  list-style: none;
}
.rows li,
.notice,
.choice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--row);
}
.rows li {
  display: flex;
  gap: 12px;
}
.rows svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: var(--action);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.rows strong,
.notice strong {
  display: block;
  color: var(--ink);
  font-size: 16px;
  line-height: 22px;
}
.notice {
  background: #ede8f8;
  color: var(--ink);
}
.notice.good {
  background: #e1efe9;
}
.notice.bad {
  background: #f6e5e3;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 2px solid transparent;
  border-radius: 14px;
  background: var(--row);
  color: inherit;
  font: inherit;
  outline-offset: -2px;
  scroll-margin: 140px;
}
.field input::placeholder {
  color: var(--slate);
}
.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.problem {
  color: var(--danger);
}
legend {
  padding: 0 0 8px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--action);
}
form:has([value='parental_consent']:checked) #guardianBib-field:not(:has(.problem)) {
  display: none;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: #e7e9ee;
  color: var(--ink);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.action {
  margin-top: 8px;
  background: var(--action);
  color: #fff;
  box-shadow: 0 6px 18px #2a52e059;
}
.button.danger {
  background: #d92d20;
  color: #fff;
}
.button.plain {
  background: none;
  color: var(--action);
  font-size: 14px;
}
summary::-webkit-details-marker {
  display: none;
}
details[open] summary {
  margin-bottom: 16px;
}
