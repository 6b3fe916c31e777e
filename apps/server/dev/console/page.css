:root {
  color-scheme: light dark;
  --background: light-dark(#f5f7f6, #0c1210);
  --surface: light-dark(#ffffff, #17201c);
  --border: light-dark(#e1e7e4, #27332e);
  --text: light-dark(#101915, #eef3f0);
  --text-muted: light-dark(#56635d, #9daba4);
  --primary: light-dark(#0b6b4d, #4fd1a1);
  --primary-container: light-dark(#e2f3ec, #14342a);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1120px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: 26px;
}
h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
p {
  margin: 4px 0 20px;
  color: var(--text-muted);
}
main,
.fields {
  display: grid;
  gap: 12px 16px;
  align-items: start;
}
main {
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
}
.fields {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
ul {
  margin: 0;
  padding: 0;
}
li {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 10px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li > div {
  flex: 1;
  overflow-wrap: anywhere;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
small,
label {
  display: block;
  color: var(--text-muted);
  font-size: 13px;
}
input,
select,
button {
  height: 40px;
  padding: 0 12px;
  border-radius: 12px;
  font: inherit;
  font-size: 15px;
}
input,
select {
  width: 100%;
  margin-top: 4px;
  border: 1px solid var(--text-muted);
  background: var(--surface);
  color: var(--text);
}
button {
  border: 0;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
output:not(:empty) {
  position: fixed;
  bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
}
