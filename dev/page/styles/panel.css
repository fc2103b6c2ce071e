/* The side panel: one phone's controls, or the photo library. */

.side-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  padding: 8px 16px 16px;
  border-left: 1px solid var(--border);
  background: var(--surfaceRaised);
  overflow-y: auto;
}
.side-panel > * { flex: none; }
.side-panel > header, figcaption, .control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.controls-panel { width: 280px; }
fieldset { padding: 0; border: 0; }
legend {
  width: 100%;
  margin-bottom: 4px;
  padding: 0;
  border-bottom: 1px solid var(--border);
  color: var(--textSecondary);
  text-transform: uppercase;
}
.control { min-height: 28px; cursor: pointer; }
.control input { accent-color: var(--text); }
.control input[type='checkbox'] { width: 16px; height: 16px; }
.control select, .control input[type='range'] { width: 136px; height: 24px; padding: 0 4px; }
.control select { text-overflow: ellipsis; }
.control-problem { margin: 0 0 4px; color: var(--error); overflow-wrap: anywhere; }

.library-panel { width: 400px; }
.library-panel p { color: var(--textSecondary); overflow-wrap: anywhere; }
.library-panel b { color: var(--text); }
.library-panel :is(video, img) {
  display: block;
  width: 100%;
  max-height: 400px;
  margin-bottom: 8px;
  background: var(--letterbox);
  object-fit: contain;
}

@media (max-width: 720px) {
  .side-panel {
    position: fixed;
    inset: auto 0 0;
    width: auto;
    max-height: 60dvh;
    border-top: 1px solid var(--border);
    border-left: 0;
  }
}
