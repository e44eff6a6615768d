.host-page {
  display: grid;
  grid-template: 100dvh / minmax(0, 1fr) 300px;

  .rig-panel {
    align-content: start;
  }
}

.host-tracks {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px 12px 16px 16px;
  overflow-y: auto;

  .rig-checkbox {
    margin-inline: 6px;
  }
}

.host-window-viewport {
  padding: 16px;
  border-radius: 10px;
  background: var(--rig-ground);
  overflow-x: auto;
}

.host-window {
  display: flex;
  margin: auto;
  outline: 1px solid var(--rig-border);
  overflow: hidden;
  resize: both;
}

.host-automation {
  display: grid;
  gap: 8px;
}

.host-lane {
  width: 100%;
  height: 72px;
  border-radius: 10px;
  background: var(--rig-ground);
  cursor: crosshair;
  touch-action: none;

  * {
    fill: none;
    stroke: var(--rig-text);
    stroke-width: 2px;
    vector-effect: non-scaling-stroke;
  }

  line {
    stroke: var(--rig-danger);
  }
}

@media (max-width: 700px) {
  .host-page {
    grid-template: auto auto / minmax(0, 1fr);
  }
}
