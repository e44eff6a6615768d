import {setImmediate as flushPromises} from 'node:timers/promises';
import {createHandPoseAdapter} from '../../../libs/teyura-hand-pose/src/handPoseAdapter';

const PREVIEW_OUTPUT = {name: 'preview'};
const DETECTOR_OUTPUT = {name: 'detector'};
const EMPTY_DETECTION = {timestampMs: 5, width: 720, height: 1280, isFrontCamera: true, hands: []};

function createFixture() {
  const device = {
    orientation: 'portrait',
    emitDetection: null,
    emitError: null,
    resumeSession: null,
  };
  const session = {
    isRunning: false,
    configure: jest.fn(async () => []),
    start: jest.fn(async () => (session.isRunning = true)),
    stop: async () => (session.isRunning = false),
    addOnStartedListener(listener) {
      device.resumeSession = () => {
        session.isRunning = true;
        listener();
      };
    },
    addOnErrorListener(listener) {
      device.emitError = error => {
        session.isRunning = false;
        listener(error);
      };
    },
  };
  const native = {
    createDetectorOutput(listener) {
      device.emitDetection = listener;
      return DETECTOR_OUTPUT;
    },
    setPreviewOrientation: jest.fn(),
  };
  const createSession = jest.fn(async () => session);
  const handPose = createHandPoseAdapter({
    native,
    previewOutput: PREVIEW_OUTPUT,
    createSession,
    getInterfaceOrientation: () => device.orientation,
  });
  const observations = [];
  handPose.onObservation(observation => observations.push(observation));

  async function startCamera(camera) {
    const result = handPose.start(camera);
    await flushPromises();
    device.emitDetection(EMPTY_DETECTION);
    await result;
  }

  return {handPose, startCamera, device, session, native, createSession, observations};
}

/** Resolves, with the functions that settle it, once the next `configure` call is pending. */
function interceptConfigure(session) {
  return new Promise(onCall => {
    session.configure.mockImplementationOnce(
      () => new Promise((resolve, reject) => onCall({resolve, reject})),
    );
  });
}

describe('starting and stopping the camera', () => {
  it.each([
    ['front', 'on'],
    ['back', 'off'],
  ])('opens the %s camera with preview mirroring %s', async (camera, mirrorMode) => {
    const {startCamera, session} = createFixture();

    await startCamera(camera);

    const outputs = [
      {output: PREVIEW_OUTPUT, mirrorMode},
      {output: DETECTOR_OUTPUT, mirrorMode: 'off'},
    ];
    const constraints = expect.arrayContaining([{fps: 60}]);
    expect(session.configure).toHaveBeenCalledWith([{input: camera, outputs, constraints}]);
    expect(session.isRunning).toBe(true);
  });

  it('stops the camera', async () => {
    const {handPose, startCamera, session} = createFixture();
    await startCamera('front');

    handPose.stop();

    expect(session.isRunning).toBe(false);
  });

  it('stops the camera again when iOS resumes it after stop', async () => {
    const {handPose, startCamera, session, device} = createFixture();
    await startCamera('front');
    handPose.stop();

    device.resumeSession();

    expect(session.isRunning).toBe(false);
  });

  it('lets iOS resume a camera that is still in use', async () => {
    const {startCamera, session, device} = createFixture();
    await startCamera('front');

    device.resumeSession();

    expect(session.isRunning).toBe(true);
  });

  it('switches cameras within one session', async () => {
    const {startCamera, session, createSession} = createFixture();
    await startCamera('front');

    await startCamera('back');

    expect(createSession).toHaveBeenCalledTimes(1);
    expect(session.configure).toHaveBeenLastCalledWith([expect.objectContaining({input: 'back'})]);
  });

  it('opens only the later of two overlapping starts', async () => {
    const {handPose, startCamera, session} = createFixture();

    await Promise.all([handPose.start('front'), startCamera('back')]);

    expect(session.configure.mock.calls).toEqual([[[expect.objectContaining({input: 'back'})]]]);
  });

  it('settles a start that is stopped before its first frame', async () => {
    const {handPose} = createFixture();
    const result = handPose.start('front');
    await flushPromises();

    handPose.stop();

    await expect(result).resolves.toBeUndefined();
  });

  it('never runs the camera when stopped during configuration', async () => {
    const {handPose, session} = createFixture();
    const result = handPose.start('front');
    const configuration = await interceptConfigure(session);

    handPose.stop();
    configuration.resolve([]);
    await result;

    expect(session.start).not.toHaveBeenCalled();
  });
});

describe('camera failures', () => {
  it('rejects, with the camera off, when the other camera cannot be opened', async () => {
    const {handPose, startCamera, session} = createFixture();
    await startCamera('front');
    session.configure.mockRejectedValueOnce(new Error('no back camera'));

    await expect(handPose.start('back')).rejects.toThrow('no back camera');
    expect(session.isRunning).toBe(false);
  });

  it('rejects when the session reports an error while starting', async () => {
    const {handPose, session, device} = createFixture();
    session.start.mockImplementationOnce(async () => device.emitError(new Error('cannot start')));

    await expect(handPose.start('front')).rejects.toThrow('cannot start');
  });

  it('rejects when the error arrives after the session has returned from starting', async () => {
    const {handPose, device} = createFixture();
    const result = handPose.start('front');
    await flushPromises();

    device.emitError(new Error('cannot start'));

    await expect(result).rejects.toThrow('cannot start');
  });

  it('keeps the current camera running when a superseded start fails', async () => {
    const {handPose, startCamera, session} = createFixture();
    const supersededResult = handPose.start('back');
    const configuration = await interceptConfigure(session);
    await startCamera('front');

    configuration.reject(new Error('no back camera'));
    await supersededResult;

    expect(session.isRunning).toBe(true);
  });

  it('restarts after a runtime error', async () => {
    const {startCamera, session, device} = createFixture();
    await startCamera('front');

    device.emitError(new Error('media services were reset'));

    expect(session.isRunning).toBe(true);
  });

  it('does not restart again when the restart delivered no frame', async () => {
    const {startCamera, session, device} = createFixture();
    await startCamera('front');

    device.emitError(new Error('camera failed'));
    device.emitError(new Error('camera failed'));

    expect(session.isRunning).toBe(false);
  });

  it('does not restart after it was stopped', async () => {
    const {handPose, startCamera, session, device} = createFixture();
    await startCamera('front');
    handPose.stop();

    device.emitError(new Error('media services were reset'));

    expect(session.isRunning).toBe(false);
  });
});

describe('observations', () => {
  it('reports each frame in the interface orientation of that moment', async () => {
    const {startCamera, device, observations} = createFixture();
    await startCamera('front');

    device.orientation = 'landscapeRight';
    device.emitDetection(EMPTY_DETECTION);

    expect(observations).toEqual([
      {timestamp: 5, width: 720, height: 1280, hands: []},
      {timestamp: 5, width: 1280, height: 720, hands: []},
    ]);
  });

  it('drops a frame that arrives after stop', async () => {
    const {handPose, startCamera, device, observations} = createFixture();
    await startCamera('front');

    handPose.stop();
    device.emitDetection({...EMPTY_DETECTION, timestampMs: 21});

    expect(observations.map(({timestamp}) => timestamp)).toEqual([5]);
  });

  it('rotates the preview once for each change of orientation', async () => {
    const {startCamera, device, native} = createFixture();
    await startCamera('front');

    for (const orientation of ['portrait', 'portrait', 'landscapeLeft', 'landscapeLeft']) {
      device.orientation = orientation;
      device.emitDetection(EMPTY_DETECTION);
    }

    expect(native.setPreviewOrientation.mock.calls).toEqual([
      [PREVIEW_OUTPUT, 'portrait'],
      [PREVIEW_OUTPUT, 'landscapeLeft'],
    ]);
  });

  it('rotates the new preview connection after a switch of cameras', async () => {
    const {startCamera, native} = createFixture();
    await startCamera('front');

    await startCamera('back');

    expect(native.setPreviewOrientation).toHaveBeenCalledTimes(2);
  });
});
