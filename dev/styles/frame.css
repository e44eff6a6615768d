.rig-screen {
  position: absolute;
  inset: 0;
  isolation: isolate;
  /* Unlike `hidden`, `clip` cannot be scrolled by focusing a sheet that is still sliding in. */
  overflow: clip;
  background: light-dark(#ffffff, #000000);
  box-shadow:
    0 0 0 8px #0b0b0c,
    0 0 0 10px light-dark(#b9b9c0, #47474f);
}

.rig-app {
  display: flex;
  flex-direction: column;
  height: 100%;
  /* As on a device, the app's layout never reaches the page around it. */
  contain: strict;
}

.rig-status-bar,
.rig-island,
.rig-home-indicator {
  position: absolute;
  pointer-events: none;
}

.rig-status-bar {
  inset: 0 min(13%, 52px) auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--rig-text);
  font:
    600 13px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Inter,
    sans-serif;

  &::before {
    content: '9:41';
  }

  &::after {
    content: '';
    width: 18px;
    height: 7px;
    border-radius: 2px;
    outline: 1px solid var(--rig-text-secondary);
    outline-offset: 1px;
    background: currentColor;
  }
}

.rig-island {
  inset: 11px 0 auto;
  width: 126px;
  height: 37px;
  margin: auto;
  border-radius: 19px;
  background: #0b0b0c;

  &[data-landscape='true'] {
    inset: 0 auto 0 11px;
    width: 37px;
    height: 126px;
  }
}

.rig-home-indicator {
  inset: auto 0 8px;
  width: clamp(140px, 28%, 300px);
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: var(--rig-text);
}
