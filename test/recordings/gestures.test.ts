import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {launchApp, launchInCameraMode} from '../support/app';
import {getRecordingPath} from './recordingPath';

jest.useFakeTimers();

function readRows(relativePath) {
  return parse(readFileSync(getRecordingPath(relativePath)), {columns: true, cast: true});
}

function readJoints(row) {
  return Array.from({length: 21}, (_, index) => ({
    x: row[`x${index}`],
    y: row[`y${index}`],
    confidence: 1,
  }));
}

/** The ring modulator's mix, which spans the openness axis, for each pose; 0.5 if it held. */
async function measurePoses(fileName, label) {
  const app = await launchInCameraMode('ringmod');
  const rows = readRows(`landmarks/${fileName}`).filter(row => row.label === label);
  return rows.map(row => {
    app.sound.getState().setValue('ringmod.mix', 0.5);
    jest.advanceTimersByTime(2000);
    app.modules.handPose.replayFrame(readJoints(row));
    return app.engine.params['ringmod.mix'];
  });
}

async function replaySeries(fileName) {
  const app = await launchInCameraMode('ringmod');
  return readRows(`landmarks/${fileName}`).map(row => {
    jest.advanceTimersByTime(40);
    const hands = row.found ? [readJoints(row)] : [];
    app.modules.handPose.events.observation.emit({
      timestamp: row.t_ms,
      width: row.width,
      height: row.height,
      hands,
    });
    return app.engine.params['ringmod.mix'];
  });
}

test.each(['poses_kazuhito.csv', 'poses_ankara.csv'])(
  'at least 95%% of the open hands in %s read 0.9 or more',
  async fileName => {
    const values = await measurePoses(fileName, 'open');
    expect(values.filter(value => value >= 0.9).length / values.length).toBeGreaterThanOrEqual(
      0.95,
    );
  },
);

test('at least 92% of the fists in poses_kazuhito.csv read 0.1 or less', async () => {
  const values = await measurePoses('poses_kazuhito.csv', 'fist');
  expect(values.filter(value => value <= 0.1).length / values.length).toBeGreaterThanOrEqual(0.92);
});

test('a hand that shows its palm opens the mix fully', async () => {
  expect(Math.max(...(await replaySeries('series_offer_palm.csv')))).toBeGreaterThanOrEqual(0.9);
});

test('a fist aimed at the lens does not make the mix jump', async () => {
  const finalValues = (await replaySeries('series_raise_thumb_up.csv')).slice(-50);
  expect(Math.max(...finalValues) - Math.min(...finalValues)).toBeLessThan(0.1);
});

test.each(['balance', 'kinetic_tremor', 'rest_tremor'])(
  'on the %s trace neither axis exceeds the angle from the centre by more than 0.4°',
  traceName => {
    const samples = readRows(`motion/mhealthtools_${traceName}.csv`).map(row => ({
      timestamp: row.t * 1000,
      x: row['gravity.x'],
      y: row['gravity.y'],
      z: row['gravity.z'],
    }));
    const app = launchApp({records: {sound: {controlMode: 'motion'}, settings: {deadZoneDeg: 0}}});
    const center = samples[Math.floor(samples.length / 2)];
    app.modules.motion.events.gravity.emit(center);
    app.tilt.getState().calibrateCenter();

    const excessesDeg = samples.map(sample => {
      jest.advanceTimersByTime(10);
      app.modules.motion.events.gravity.emit(sample);
      const pitchAxis = Math.log(app.engine.params['tremolo.rateHz'] / 1.25) / Math.log(16);
      const rollAxis = app.engine.params['tremolo.depth'];
      const largestAxisDeg = 90 * Math.max(Math.abs(pitchAxis - 0.5), Math.abs(rollAxis - 0.5));
      const chord = Math.hypot(sample.x - center.x, sample.y - center.y, sample.z - center.z);
      return largestAxisDeg - (2 * Math.asin(Math.min(1, chord / 2)) * 180) / Math.PI;
    });

    expect(Math.max(...excessesDeg)).toBeLessThanOrEqual(0.4);
  },
);
