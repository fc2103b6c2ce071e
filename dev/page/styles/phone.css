/* The phone grid. Sizes that the layout computes are in phone-layout.js. */

.phone-grid {
  --bezel: #2b2825;
  position: relative;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  place-content: safe center;
  align-items: flex-start;
  min-width: 0;
  padding: 12px 16px;
  overflow: auto;
}
.phone-tabs { display: flex; flex-wrap: wrap; gap: 4px; width: 100%; padding: 0 16px; }
.phone-tabs button { flex: 1; }

.phone-card { container-type: inline-size; flex: none; }
/* A hidden phone keeps its size, because its app still runs. */
.phone-card[inert] { position: fixed; top: 0; left: 0; visibility: hidden; }

.phone-toolbar { display: flex; align-items: center; justify-content: space-between; gap: 4px; padding-bottom: 8px; }
.phone-toolbar[data-row-count='2'] { flex-direction: column; align-items: stretch; }
.phone-toolbar h2 { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.phone-buttons { display: flex; gap: 4px; }
.phone-buttons button { flex: auto; height: 28px; padding: 0 6px; }

@container (236px <= width < 560px) {
  .phone-buttons svg { display: none; }
}

@container (width < 280px) {
  .phone-buttons button { padding: 0 2px; font-size: 11px; }
}

@container (width < 236px) {
  .phone-buttons span { display: none; }
}

.phone-viewport { overflow: clip; }
.phone-body {
  position: relative;
  border: solid var(--bezel);
  border-radius: 10px;
  background: var(--bezel);
  transform-origin: 0 0;
}
.phone-body iframe { display: block; width: 100%; height: 100%; border: 0; }
.phone-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  background: var(--surfacePressed);
  font-size: 16px;
}
.phone-cover button { height: 48px; }

.notch, .home-bar { position: absolute; margin: auto; pointer-events: none; }
.notch { inset: 0 0 auto; width: 144px; height: 26px; border-radius: 0 0 12px 12px; background: var(--bezel); }
[data-orientation='landscape'] .notch { inset: 0 auto 0 0; width: 26px; height: 144px; border-radius: 0 12px 12px 0; }
[data-model='tablet'] .notch { display: none; }
.home-bar { inset: auto 0 6px; width: 128px; height: 4px; border-radius: 2px; background: #8a847b; }

@media (max-width: 720px) {
  .phone-grid { padding: 8px 0 0; }
  .phone-toolbar { padding-inline: 16px; }
  .phone-viewport { outline: 1px solid var(--border); }
}
