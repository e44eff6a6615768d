import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useMeasuredSize, type Size} from '@/hooks/useMeasuredSize';
import {useCameraStore, useHandStore, useModules} from '@/hooks/useStores';
import {DARK_COLORS} from '@/theme/colors';
import {RADIUS} from '@/theme/metrics';
import {HandOverlay} from './HandOverlay';
import {StageMessage} from './StageMessage';
import {StageNotice} from './StageNotice';

function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {width: size.width * scale, height: size.height * scale};
}

/** The preview has the frame's aspect ratio, so nothing is cropped and joints map onto it directly. */
function Viewfinder(): ReactElement {
  const {t} = useTranslation();
  const {CameraPreview} = useModules();
  const isVisible = useIsVisible();
  const [bounds, handleLayout] = useMeasuredSize();
  const frameSize = useHandStore(state => state.frameSize);
  const size = bounds && fitSize(frameSize ?? bounds, bounds);
  return (
    <View
      accessible
      role="img"
      aria-label={t('perform.camera.preview')}
      onLayout={handleLayout}
      style={styles.viewfinder}>
      {size && isVisible && (
        <View
          accessibilityIgnoresInvertColors
          testID="camera-preview"
          style={[styles.picture, size]}>
          <CameraPreview style={StyleSheet.absoluteFill} />
          <HandOverlay size={size} />
        </View>
      )}
    </View>
  );
}

/** The camera's picture with the tracked hand, or the reason why there is none. Fills its parent. */
export function CameraStage(): ReactElement {
  const {t} = useTranslation();
  const {system} = useModules();
  const status = useCameraStore(state => state.status);
  const retryCamera = useCameraStore(state => state.retryCamera);
  const isHandLost = useHandStore(state => state.isHandLost);

  if (status === 'denied' || status === 'failed') {
    const actions = {
      denied: {label: t('common.openSystemSettings'), onPress: () => system.openSystemSettings()},
      failed: {label: t('common.retry'), onPress: retryCamera},
    };
    return (
      <StageMessage
        picture="camera-off"
        title={t(`perform.camera.${status}.title`)}
        hint={t(`perform.camera.${status}.hint`)}
        action={actions[status]}
        testID={`camera-${status}`}
      />
    );
  }
  return (
    <View style={styles.stage}>
      <Viewfinder />
      {status === 'starting' && (
        <StageNotice text={t('perform.camera.starting')} tone="info" testID="camera-starting" />
      )}
      {isHandLost && (
        <StageNotice text={t('perform.camera.handLost')} tone="warning" testID="hand-lost" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1},
  viewfinder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  picture: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: DARK_COLORS.background,
  },
});
