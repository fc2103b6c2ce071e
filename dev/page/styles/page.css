/* The page's frame, buttons and dialogs. Colour variables come from the app's tokens (theme-variables.js). */

* { box-sizing: border-box; margin: 0; }
body { background: var(--surface); color: var(--text); font: 12px/16px 'CommitMono-400Regular', monospace; }
h1, h2, b { font-family: 'CommitMono-700Regular', monospace; font-weight: normal; }
h1 { font-size: 20px; line-height: 32px; }
h2 { font-size: 14px; line-height: 20px; }
h1 span, h2 span { color: var(--textSecondary); font: 12px 'CommitMono-400Regular', monospace; }
svg { flex: none; width: 14px; height: 14px; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 1px; }

button, .button, select {
  height: 32px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 0;
  background: var(--surfaceRaised);
  color: var(--text);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
button, .button { display: inline-flex; align-items: center; justify-content: center; gap: 6px; text-decoration: none; }
button:hover, .button:hover { background: var(--surfacePressed); }
button:disabled { opacity: 0.45; cursor: default; }
button:is(.primary, [aria-pressed='true'], [aria-expanded='true']) {
  border-color: var(--text);
  background: var(--text);
  color: var(--surface);
}
.primary { font-family: 'CommitMono-700Regular', monospace; }

dialog {
  width: 360px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}
dialog::backdrop { background: var(--backdrop); }
dialog p { margin: 8px 0 24px; color: var(--textSecondary); }
dialog form { display: flex; justify-content: flex-end; gap: 8px; }

.page { display: flex; flex-direction: column; height: 100dvh; }
.workspace { display: flex; flex: 1; min-height: 0; }
.page-header, .guide {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
}
.page-header { flex-wrap: wrap; }
.page-header h1 { margin-right: auto; }
.tally-mark { display: inline-block; width: 8px; height: 8px; margin: 0 0 3px 2px; background: var(--tally); }

.guide { gap: 16px; min-height: 49px; background: var(--surfaceRaised); }
.guide ol { display: flex; gap: 4px; padding: 0; color: var(--textSecondary); list-style: none; white-space: nowrap; }
.guide li { padding: 3px 6px; border: 1px solid transparent; }
.guide li[aria-current='step'] { border-color: var(--text); color: var(--text); }
.guide p { flex: 1; }
.guide p[role='alert'] { color: var(--error); }

.notifications {
  position: fixed;
  right: 16px;
  bottom: 16px;
  display: grid;
  gap: 8px;
  width: 280px;
  pointer-events: none;
}
.notifications article {
  display: grid;
  gap: 2px;
  padding: 8px 12px;
  border: 1px solid var(--text);
  background: var(--surfaceRaised);
}
.notifications span { color: var(--textSecondary); }

.page-message { max-width: 560px; margin: 20vh auto 0; padding: 16px; font-size: 14px; line-height: 20px; }
.page-message p { margin-top: 8px; color: var(--textSecondary); }

@media (max-width: 1100px) {
  .guide ol { display: none; }
}

@media (max-width: 720px) {
  .page { height: auto; }
  .page-header button { padding: 0 8px; }
  .guide { flex-direction: column; align-items: stretch; gap: 8px; }
}
