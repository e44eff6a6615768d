.rig-knobs {
  display: flex;
  color: var(--rig-text-secondary);
  font-size: 11px;
}

.rig-knob,
.rig-foot-switch {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 4px;
}

.rig-knob input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: ew-resize;

  &:focus-visible + .rig-dial {
    outline: 2px solid var(--rig-text);
  }
}

.rig-dial,
.rig-foot-switch::before {
  box-sizing: border-box;
  width: 40px;
  height: 40px;
  border: 1px solid var(--rig-border);
}

.rig-dial {
  border-radius: 50%;
  background: linear-gradient(var(--rig-text) 0 0) 50% 4px / 2px 13px no-repeat var(--rig-selected);
}

.rig-foot-switch {
  --cap: var(--rig-selected);

  &::before {
    content: '';
    border-radius: 10px;
    background: radial-gradient(var(--cap) 10px, var(--rig-control) 11px);
  }

  &[aria-pressed='true'] {
    --cap: var(--rig-text);
  }
}

.rig-keys {
  display: flex;
  height: 58px;
  touch-action: none;

  [data-sharp='false'] {
    flex: 1;
    border: 1px solid var(--rig-border);
    border-radius: 2px 2px 6px 6px;
    background: var(--rig-selected);
  }

  [data-sharp='true'] {
    z-index: 1;
    width: 4.2%;
    height: 58%;
    margin: 0 -2.1%;
    border-radius: 0 0 4px 4px;
    background: light-dark(#77777f, #141416);
  }

  [aria-pressed='true'] {
    background: var(--rig-text);
  }
}
