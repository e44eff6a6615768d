/* Stand-ins for the views that iOS and instruments draw inside the device's screen. */

.rig-picture {
  position: absolute;
  inset: 0;
  background: #17171a;

  > * {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  > svg {
    background: radial-gradient(circle at 50% 30%, #35353b, #1b1b1f);
  }

  [data-mirrored='true'] {
    scale: -1 1;
  }
}

.rig-hand {
  fill: #5b5b64;
  stroke: #5b5b64;
  stroke-linecap: round;
  stroke-linejoin: round;

  polyline {
    stroke: #6a6a74;
  }
}

.rig-synth {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: safe center;
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
  background: var(--rig-card);

  h3 {
    font-size: 13px;
  }

  .rig-choices button {
    min-height: 44px;
    font-size: 14px;
  }
}

.rig-system-sheet {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-columns: min(320px, 90%);
  place-content: center;
  background: rgb(0 0 0 / 50%);
  font-size: 17px;

  .rig-card {
    padding: 16px;
  }

  .rig-button,
  .rig-checkbox {
    min-width: 64px;
    min-height: 44px;
    font-size: 15px;
  }
}
