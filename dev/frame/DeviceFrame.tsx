import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {PHONE_WINDOW_QUERY, type Frame} from './frames';

/** The space around the screen, bezel included, in CSS pixels. */
const STAGE_MARGIN = 22;
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

interface DeviceFrameProps extends PropsWithChildren {
  frame: Frame;
  /** What the operating system presents over the app. */
  systemSheet?: ReactNode;
}

function SystemBars({frame: {insets, hasIsland}}: {frame: Frame}): ReactElement {
  return (
    <div aria-hidden>
      {insets.top > 0 && <div className="rig-status-bar" style={{height: insets.top}} />}
      {hasIsland && <div className="rig-island" data-landscape={insets.left > 0} />}
      {insets.bottom > 0 && <div className="rig-home-indicator" />}
    </div>
  );
}

/** Lays `children` out at the device's size, and scales the result down to fit the window. */
export function DeviceFrame({frame, systemSheet, children}: DeviceFrameProps): ReactElement {
  const stageRef = useRef<HTMLElement>(null);
  const [stage, setStage] = useState({width: Infinity, height: Infinity});
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => setStage(entry.contentRect));
    observer.observe(stageRef.current!);
    return () => observer.disconnect();
  }, []);

  const isFramed = !matchMedia(PHONE_WINDOW_QUERY).matches;
  const {width, height, cornerRadius, insets} = frame;
  const scale = Math.min(
    1,
    (stage.width - 2 * STAGE_MARGIN) / width,
    (stage.height - 2 * STAGE_MARGIN) / height,
  );
  const framedStyle = {
    width,
    height,
    // Whole pixels keep an unscaled screen sharp.
    left: `round(50% - ${width / 2}px, 1px)`,
    top: `round(50% - ${height / 2}px, 1px)`,
    borderRadius: cornerRadius,
    transform: `scale(${scale})`,
  };

  return (
    <main ref={stageRef} className="rig-stage">
      <div className="rig-screen" data-testid="rig-screen" style={isFramed ? framedStyle : {}}>
        <div className="rig-app" data-testid="rig-app">
          <SafeAreaInsetsContext value={isFramed ? insets : NO_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </div>
        {systemSheet}
        {isFramed && <SystemBars frame={frame} />}
      </div>
    </main>
  );
}
