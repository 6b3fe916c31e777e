:root {
  color-scheme: light dark;
  --background: #f5f7f6;
  --surface: #fff;
  --border: #e1e7e4;
  --text: #101915;
  --muted: #56635d;
  --primary: #0b6b4d;
  --container: #e2f3ec;
  --danger: #b42318;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1210;
    --surface: #17201c;
    --border: #27332e;
    --text: #eef3f0;
    --muted: #9daba4;
    --primary: #4fd1a1;
    --container: #14342a;
    --danger: #ff9b91;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 12px;
  max-width: 520px;
  margin: auto;
  padding: 24px 16px;
}
header {
  padding-bottom: 8px;
  text-align: center;
}
h1,
h2 {
  font-size: 1rem;
}
section,
.download {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
section {
  display: grid;
  gap: 8px;
}
dl > div {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 16px;
  padding: 8px 0;
}
dt,
small {
  color: var(--muted);
}
small {
  display: block;
  font-size: 0.8125rem;
}
dd {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 4px;
  max-width: 65%;
  font-weight: 600;
  text-align: right;
}
button {
  min-width: 48px;
  min-height: 48px;
  margin: -8px -8px -8px 0;
  padding: 0 8px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
.amount {
  margin-top: 8px;
  font-size: clamp(1.5rem, 8.5vw, 2.125rem);
  font-weight: 700;
  letter-spacing: -0.02em;
}
.overdue {
  color: var(--danger);
}
.total {
  border-top: 1px solid var(--border);
}
.total dt {
  color: inherit;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--container);
}
.void {
  background: var(--border);
}
.multiline {
  white-space: pre-line;
}
.download {
  color: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.wide > div {
  flex-wrap: wrap;
}
.wide dd {
  max-width: 100%;
}
