/** The app's palette and shapes. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --canvas: #f9fafb; --surface: #ffffff; --border: #e5e7eb; --field-border: #6b7280;
  --text: #111827; --muted: #5d6573; --primary: #0f172a; --on-primary: #ffffff;
  --danger: #b91c1c; --on-danger: #ffffff; --danger-surface: #fef2f2;
  --warning: #6b4a00; --warning-surface: #fbf1d9; --link: #2563eb;
  --success: #14632f; --success-surface: #e3f6e9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #101010; --surface: #1f1f1f; --border: #333338; --field-border: #9ca3af;
    --text: #f3f4f6; --muted: #9ca3af; --primary: #e2e8f0; --on-primary: #0f172a;
    --danger: #fca5a5; --on-danger: #450a0a; --danger-surface: #3a1417;
    --warning: #f5d78e; --warning-surface: #3a2e10; --link: #60a5fa;
    --success: #4ade80; --success-surface: #12301d;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: 0 auto; padding: 0.75rem 1rem 2.5rem;
  background: var(--canvas); color: var(--text);
  font: 1rem/1.45 system-ui, -apple-system, Roboto, sans-serif; overflow-wrap: break-word;
}
header { display: flex; align-items: center; gap: 0.5rem; min-height: 3rem; margin-bottom: 1.25rem; }
header strong { flex: 1; font-size: 1.125rem; }
header a { padding: 0.7rem 0.25rem; color: var(--link); font-weight: 600; text-decoration: none; }
main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 0.75rem; }
h1 { font-size: 1.875rem; line-height: 1.15; letter-spacing: -0.02em; }
svg { flex: none; width: 1.375rem; height: 1.375rem; fill: none; stroke: currentColor;
  stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; }
.logo { width: 2rem; height: 2rem; stroke: none; fill: var(--primary); }
.logo path { fill: var(--on-primary); fill-rule: evenodd; }
.success { order: -1; width: 4.5rem; height: 4.5rem; margin: 2rem 0 0.5rem; padding: 1.125rem;
  border-radius: 50%; background: var(--success-surface); color: var(--success); }
.success svg { width: 100%; height: 100%; stroke-width: 2.2; }
.lead { margin-bottom: 0.25rem; color: var(--muted); }
.note { margin-bottom: 0.5rem; color: var(--muted); font-size: 0.8125rem; }
.card { padding: 0 1rem; border: 1px solid var(--border); border-radius: 1.375rem;
  background: var(--surface); list-style: none; }
.card li { display: flex; align-items: center; gap: 0.875rem; min-height: 3.375rem; padding: 0.5rem 0; }
.card li + li { border-top: 1px solid var(--border); }
.card svg { color: var(--muted); }
.banner { padding: 0.875rem 1rem; border-radius: 1rem; font-size: 0.9375rem;
  background: var(--warning-surface); color: var(--warning); }
.banner.error { background: var(--danger-surface); color: var(--danger); }
.banner a { color: inherit; font-weight: 600; white-space: nowrap; }
h2, label { margin: 0.5rem 0 -0.25rem; color: var(--muted); font-size: 0.875rem; font-weight: 600; }
label strong { color: var(--text); }
input { min-height: 3.25rem; padding: 0 1rem; border: 1px solid var(--field-border);
  border-radius: 0.875rem; background: var(--surface); color: inherit; font: inherit; }
input::placeholder { color: var(--muted); }
input:focus-visible { outline: 2px solid var(--primary); outline-offset: -1px; }
input[aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
.field-error { margin-top: -0.25rem; color: var(--danger); font-size: 0.875rem; }
.button { display: flex; align-items: center; justify-content: center; min-height: 3.375rem;
  padding: 0.5rem 1.25rem; border: 1px solid var(--border); border-radius: 1.6875rem;
  background: var(--surface); color: inherit; font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer; }
.button.primary { border: 0; background: var(--primary); color: var(--on-primary); }
.button.danger { border: 0; background: var(--danger); color: var(--on-danger); }
.button.plain { border: 0; background: none; }
.button:active { opacity: 0.75; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
@media (min-width: 40rem) { body { padding-top: 3rem; } }
`;
