:root {
  color-scheme: light dark;
  --primary: #1976d2;
  --on-primary: #ffffff;
  --danger-fill: #d32f2f;
  --link: #1565c0;
  --background: #f5f5f5;
  --card: #ffffff;
  --text: #212121;
  --text-secondary: #666666;
  --input-border: #8c8c8c;
  --danger: #c62828;
  --success: #256d2a;
  --success-tint: #e6f4e7;
  --warning: #8a4b00;
  --warning-tint: #fff1d6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --link: #90caf9;
    --background: #121212;
    --card: #1e1e1e;
    --text: #e8e8e8;
    --text-secondary: #a8a8a8;
    --input-border: #757575;
    --danger: #ff8a80;
    --success: #81c784;
    --success-tint: #1c3320;
    --warning: #ffcc80;
    --warning-tint: #3a2c12;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 Inter, Roboto, 'Noto Sans Devanagari', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header { background: var(--primary); color: var(--on-primary); }
header div, main, footer { max-width: 30rem; margin: 0 auto; padding: 0 1rem; }
header div { display: flex; align-items: center; justify-content: space-between; height: 3.5rem; }
header strong { font-size: 1.25rem; }
header a { padding: 0.75rem 0 0.75rem 1rem; color: inherit; }
footer { padding-block: 1.25rem; color: var(--text-secondary); font-size: 0.875rem; }
h1 { margin-top: 1.5rem; font-size: 1.5rem; line-height: 1.35; }
h2 { font-size: 1.0625rem; }
a { color: var(--link); }
label { display: block; font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 3.125rem; padding: 0.5rem 0.875rem; border-radius: 0.625rem; font: inherit; }
input { border: 1px solid var(--input-border); background: var(--card); color: inherit; }
input:has(+ .error) { border-color: var(--danger); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 1px; }
.card { margin-top: 1rem; padding: 1.25rem; border-radius: 0.75rem; background: var(--card); }
.card > * + * { margin-top: 1rem; }
.card > label + input, .card > h2 + .secondary, .card > .error { margin-top: 0.25rem; }
.secondary { color: var(--text-secondary); }
.code { font-size: 1.5rem; font-weight: 600; letter-spacing: 0.4em; text-align: center; }
.action { display: block; padding: 0.625rem; font-weight: 600; text-align: center; text-decoration: none; }
.danger { background: var(--danger-fill); }
.error { color: var(--danger); font-size: 0.875rem; }
.success, .warning { padding: 0.75rem 1rem; border-radius: 0.625rem; }
.success { background: var(--success-tint); color: var(--success); }
.warning { background: var(--warning-tint); color: var(--warning); }
