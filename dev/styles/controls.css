.rig-button,
.rig-select {
  min-height: 30px;
  padding: 0 10px;
  border-radius: 8px;
  background: var(--rig-control);
  font-size: 12px;
  font-weight: 500;
}

.rig-button {
  &[data-primary='true'] {
    background: var(--rig-text);
    color: var(--rig-card);
  }

  &:active {
    opacity: 0.6;
  }
}

.rig-choices {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--rig-control);
  font-size: 12px;
  font-weight: 500;

  button {
    flex: 1 1 auto;
    min-height: 26px;
    padding: 0 10px;
    border-radius: 6px;
    color: var(--rig-text-secondary);
  }

  [aria-pressed='true'] {
    background: var(--rig-selected);
    color: var(--rig-text);
  }
}

.rig-checkbox {
  display: flex;
  align-items: center;
  gap: 7px;
  min-height: 26px;
  font-size: 12px;
  break-inside: avoid;
  cursor: pointer;
}

.rig-pad {
  --axis: linear-gradient(var(--rig-border) 0 0) center no-repeat;
  position: relative;
  height: 164px;
  border-radius: 10px;
  background:
    var(--axis),
    var(--axis) var(--rig-ground);
  background-size:
    1px calc(100% - 52px),
    calc(100% - 88px) 1px;
  color: var(--rig-text-secondary);
  font-size: 11px;
  cursor: crosshair;
  touch-action: none;
  user-select: none;

  span {
    position: absolute;
    inset: 6px 8px;
  }

  [data-edge='top'] {
    place-self: start center;
  }

  [data-edge='right'] {
    place-self: center end;
  }

  [data-edge='bottom'] {
    place-self: end center;
  }

  [data-edge='left'] {
    place-self: center start;
  }
}

.rig-pad-thumb {
  position: absolute;
  width: 22px;
  height: 22px;
  border: 2px solid var(--rig-text-secondary);
  border-radius: 50%;
  background: var(--rig-selected);
  translate: -50% 50%;
}
