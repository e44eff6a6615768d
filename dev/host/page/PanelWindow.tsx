import {useCallback, type PropsWithChildren, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {PANEL_SIZES} from '../panelSizes';
import type {Track} from '../track';

export function PanelSizeSelect({track}: {track: Track}): ReactElement {
  const {width, height} = useStore(track.state, state => state.panelSize);
  const selectedIndex = PANEL_SIZES.findIndex(
    size => size.width === width && size.height === height,
  );
  return (
    <select
      className="rig-select"
      aria-label="Panel size"
      data-testid="track-panel-size"
      value={selectedIndex}
      onChange={({target}) =>
        track.updateSettings({panelSize: PANEL_SIZES[Number(target.value)], isPanelOpen: true})
      }>
      {PANEL_SIZES.map((size, index) => (
        <option key={size.name} value={index}>
          {`${size.name} (${size.width}×${size.height})`}
        </option>
      ))}
      {selectedIndex < 0 && <option value={selectedIndex}>{`${width}×${height}`}</option>}
    </select>
  );
}

/** Its corner resizes it freely, as some hosts allow. */
export function PanelWindow({track, children}: PropsWithChildren<{track: Track}>): ReactElement {
  const {width, height} = useStore(track.state, state => state.panelSize);

  const observeSize = useCallback(
    (element: HTMLDivElement) => {
      const observer = new ResizeObserver(() =>
        track.updateSettings({
          panelSize: {width: element.clientWidth, height: element.clientHeight},
        }),
      );
      observer.observe(element);
      return () => observer.disconnect();
    },
    [track],
  );

  return (
    <div className="host-window-viewport">
      <div className="host-window" data-testid="panel" style={{width, height}} ref={observeSize}>
        {children}
      </div>
    </div>
  );
}
