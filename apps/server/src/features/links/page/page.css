@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(semibold.ttf);
}

:root {
  --page: #f8fafc;
  --card: #f8fafc;
  --text: #0f172a;
  --hint: #475569;
  --brand: #22c55e;
  --on-brand: #052e16;
  --green: #166534;
  --amber: #92400e;
  --red: #b3261e;
  --blue: #1d4ed8;
  --violet: #6d28d9;
  --field: #64748b;
  --rule: #cbd5e1;
  --muted: #e9eef4;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 24px 16px max(24px, env(safe-area-inset-bottom));
  background: var(--page);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  line-height: 30px;
  font-weight: 600;
  outline: none;
}
h2,
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
:focus-visible:not(h1),
.drop:has(:focus-visible) {
  outline: 2px solid var(--green);
  outline-offset: 2px;
}

.stack,
.tight {
  display: grid;
  gap: 16px;
}
.tight {
  gap: 6px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: end;
  gap: 12px 8px;
}
.row {
  display: flex;
  align-items: center;
  gap: 14px;
}
.grow {
  display: grid;
  flex: 1;
}
.centred {
  justify-items: center;
  padding: 18vh 8px 8px;
  text-align: center;
}
.hint {
  color: var(--hint);
  font-size: 13px;
  line-height: 18px;
}
.caption {
  color: var(--hint);
  font-size: 12px;
  line-height: 16px;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.figure {
  font-size: 18px;
  font-weight: 600;
}
.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
  flex: none;
}
.inflow {
  color: var(--green);
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  opacity: 0;
}

.green {
  --hue: var(--green);
}
.amber {
  --hue: var(--amber);
}
.red {
  --hue: var(--red);
}
.blue {
  --hue: var(--blue);
}
.violet {
  --hue: var(--violet);
}
.tile,
.note,
.drop {
  background: color-mix(in srgb, var(--hue) 8%, transparent);
  border: 1px solid color-mix(in srgb, var(--hue) 17%, transparent);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  color: var(--hue);
}
.centred .tile {
  width: 64px;
  height: 64px;
  border-radius: 20px;
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.centred svg {
  width: 30px;
  height: 30px;
}
.note {
  padding: 12px 14px;
  border-radius: 12px;
  color: var(--hue);
  font-size: 14px;
  line-height: 20px;
}
.card {
  padding: 16px;
  border: 1px solid var(--rule);
  border-radius: 24px;
  background: var(--card);
}
.drop {
  position: relative;
  padding: 16px;
  border-radius: 24px;
  cursor: pointer;
}
.rows {
  padding: 0;
  list-style: none;
  font-size: 14px;
  line-height: 20px;
}
.rows > * {
  padding: 8px 0;
  border-top: 1px solid var(--rule);
}
.description {
  min-width: 0;
  overflow-wrap: anywhere;
}
.sheet {
  overflow-x: auto;
  border-radius: 12px;
  background: var(--muted);
  font-size: 13px;
  white-space: nowrap;
}
.sheet :is(td, th) {
  padding: 4px 10px;
  text-align: start;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button, .drop, summary):active {
  opacity: 0.7;
}
.quiet {
  min-height: 44px;
  background: none;
  color: var(--green);
}
.option {
  display: flex;
  padding: 10px 14px;
  border: 1px solid var(--rule);
  background: var(--card);
  color: inherit;
  font-weight: 400;
  text-align: start;
}
.option:hover {
  background: var(--muted);
}
input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--field);
  border-radius: 12px;
  background: var(--card);
  /* Anything smaller makes Safari zoom in on focus. */
  font-size: 16px;
}
select {
  padding-right: 36px;
  background:
    linear-gradient(45deg, transparent 50%, var(--hint) 50%) right 21px center /
      6px 6px no-repeat,
    linear-gradient(135deg, var(--hint) 50%, transparent 50%) right 15px
      center / 6px 6px no-repeat,
    var(--card);
  text-overflow: ellipsis;
  appearance: none;
}
[type='checkbox'] {
  flex: none;
  width: 22px;
  min-height: 44px;
  accent-color: var(--green);
}
summary {
  padding: 11px 0;
  color: var(--green);
  font-weight: 600;
  cursor: pointer;
}
details > .stack {
  padding-top: 4px;
}
.pinned,
.status {
  position: sticky;
  bottom: 0;
  padding: 12px 0 max(8px, env(safe-area-inset-bottom));
  background: var(--page);
}
progress {
  width: 100%;
  accent-color: var(--green);
}
[aria-busy='true'] {
  opacity: 0.5;
  pointer-events: none;
}
[aria-busy='true'] .pinned {
  visibility: hidden;
}
.samples {
  display: grid;
  gap: 10px;
  padding-top: 12px;
}
.ruled {
  padding-top: 16px;
  border-top: 1px solid var(--rule);
}
