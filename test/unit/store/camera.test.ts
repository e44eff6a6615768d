import {flushPromises, launchApp, launchInCameraMode} from '../../support/app';

jest.useFakeTimers();

function launchWithPermission(permission) {
  return launchInCameraMode('tremolo', {
    configure: modules => (modules.system.permissions.camera = permission),
  });
}

test('the first launch does not ask for the camera', async () => {
  const app = launchApp({
    configure: modules => (modules.system.permissions.camera = 'undetermined'),
  });
  await flushPromises();
  expect(app.modules.system.requestPermission).not.toHaveBeenCalled();
});

test('Camera mode asks for permission, then starts the front camera', async () => {
  const app = await launchWithPermission('undetermined');
  expect(app.modules.system.requestPermission).toHaveBeenCalledWith('camera');
  expect(app.modules.handPose.start.mock.calls).toEqual([['front']]);
});

test('a denied camera is reported and not started', async () => {
  const app = await launchWithPermission('denied');
  expect(app.camera.getState().status).toBe('denied');
  expect(app.modules.handPose.start).not.toHaveBeenCalled();
});

test('permission granted in the system settings applies on return', async () => {
  const app = await launchWithPermission('denied');
  app.modules.system.permissions.camera = 'granted';
  app.modules.system.events.appStateChange.emit('active');
  await flushPromises();
  expect(app.camera.getState().status).toBe('running');
});

test('a camera that cannot be opened is reported', async () => {
  const app = await launchInCameraMode('tremolo', {
    configure: modules => modules.handPose.start.mockRejectedValue(new Error('busy')),
  });
  expect(app.camera.getState().status).toBe('failed');
});

test('the camera stops when Camera mode ends', async () => {
  const app = await launchInCameraMode();
  app.sound.getState().setControlMode('motion');
  expect(app.modules.handPose.stop).toHaveBeenCalledTimes(1);
});

test('the camera stays off when the mode ends during the permission prompt', async () => {
  const app = launchApp({
    configure: modules => (modules.system.permissions.camera = 'undetermined'),
  });
  app.sound.getState().setControlMode('camera');
  app.sound.getState().setControlMode('off');
  await flushPromises();
  expect(app.modules.handPose.start).not.toHaveBeenCalled();
});

test('the camera setting switches a running camera', async () => {
  const app = await launchInCameraMode();
  app.settings.getState().updateSettings({camera: 'back'});
  await flushPromises();
  expect(app.modules.handPose.start).toHaveBeenLastCalledWith('back');
});

test('setting the hand range runs the camera in mode Off', async () => {
  const app = launchApp();
  app.camera.getState().setCalibrating(true);
  await flushPromises();
  expect(app.camera.getState().status).toBe('running');
});
