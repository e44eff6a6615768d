:root {
  color-scheme: light dark;
  --rig-ground: light-dark(#e9e9ec, #19191c);
  --rig-card: light-dark(#f6f6f8, #222226);
  --rig-control: light-dark(#e4e4e8, #303036);
  --rig-selected: light-dark(#ffffff, #52525b);
  --rig-border: light-dark(#d3d3d9, #393940);
  --rig-text: light-dark(#1c1c1f, #ececef);
  --rig-text-secondary: light-dark(#5c5c64, #a9a9b1);
  --rig-danger: light-dark(#b92020, #ff8078);
}

body {
  margin: 0;
  background: var(--rig-ground);
}

.rig-page {
  display: grid;
  grid-template: 100dvh / minmax(0, 1fr) clamp(330px, 49vw, 660px);
}

.rig-stage {
  position: relative;
  overflow: clip;
}

.rig-panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  grid-auto-rows: max-content;
  align-content: safe center;
  gap: 10px;
  padding: 16px 20px 16px 4px;
  overflow-y: auto;
  /* A layer of its own, so that the app's frames do not repaint the controls. */
  will-change: transform;
}

.rig-surface {
  color: var(--rig-text);
  font:
    13px/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Inter,
    sans-serif;
  accent-color: var(--rig-text);
}

:where(.rig-surface) {
  :where(*) {
    box-sizing: border-box;
    margin: 0;
  }

  :where(button, select) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  a {
    color: var(--rig-text);
    white-space: nowrap;
  }
}

.rig-header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 0 0 4px 12px;

  > div {
    flex: 1 1 auto;
  }

  h1 {
    font-size: 17px;
  }

  .rig-button {
    width: 120px;
    height: 44px;
    border-radius: 12px;
    font-size: 14px;
    font-weight: 600;
  }
}

.rig-volume {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--rig-text-secondary);
  font-size: 12px;

  input {
    width: 80px;
  }
}

.rig-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border-radius: 14px;
  background: var(--rig-card);

  &[data-wide='true'] {
    grid-column: 1 / -1;
  }

  h2 {
    flex: 1;
    font-size: 1em;
    font-weight: 600;
  }
}

.rig-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.rig-note {
  color: var(--rig-text-secondary);
  font-size: 12px;
  overflow-wrap: anywhere;

  &[role='alert'] {
    color: var(--rig-danger);
  }
}

.rig-faults {
  columns: 180px;
  column-gap: 4px;
}

/* PHONE_WINDOW_QUERY in frame/frames.ts. */
@media (max-width: 700px), (max-height: 480px) {
  .rig-page {
    grid-template: 100dvh auto / minmax(0, 1fr);
  }

  .rig-panel {
    max-width: 660px;
    padding: 16px;
  }

  .rig-frame-select {
    display: none;
  }
}
