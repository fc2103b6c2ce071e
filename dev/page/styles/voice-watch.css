/* The panel with the phrase field and the stand-in watch. */

.voice-watch-panel fieldset { display: grid; gap: 8px; min-width: 0; }
.voice-watch-panel legend { margin-bottom: 8px; }
.voice-watch-panel form { display: flex; gap: 8px; }
.voice-watch-panel p, .watch .secondary { color: var(--textSecondary); }
.voice-watch-panel input {
  flex: 1;
  width: 0;
  padding: 0 8px;
  border: 1px solid var(--textSecondary);
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.watch {
  display: grid;
  align-content: center;
  justify-self: center;
  gap: 8px;
  width: 204px;
  height: 240px;
  padding: 24px 12px 8px;
  border: 6px solid var(--border);
  border-radius: 44px;
  color-scheme: dark;
  background: var(--surface);
  color: var(--text);
  text-align: center;
}
.watch :is(header, footer) { display: flex; justify-content: space-between; gap: 8px; }
.watch [role='timer'] { font-size: 32px; line-height: 48px; }
.watch button { flex: 1; height: 56px; font-size: 14px; }
.watch output { min-height: 16px; }
.watch .tally { color: var(--tally); }
.watch .warning { color: var(--warning); }

@media (min-width: 721px) {
  .voice-watch-panel { width: 280px; }
}
