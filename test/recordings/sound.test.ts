import {EFFECT_TYPES} from '@/config/parameterTable';
import {convertToDb, measureRms} from '../signal/levels';
import {createEngine, renderMono} from '../sound/engineHarness';
import {trackWahCenterHz} from '../sound/wahProbe';
import {readRecording} from './readRecording';

const riff = readRecording('audio/guitar_di_riff.wav');

test.each(EFFECT_TYPES)('%s at its defaults is within 5 dB of the dry guitar', effect => {
  const output = renderMono(createEngine(effect), riff);
  expect(Math.abs(convertToDb(measureRms(output) / measureRms(riff)))).toBeLessThan(5);
});

test('at sensitivity 1 a quiet guitar holds the auto-wah an octave open most of the time', () => {
  const guitar = readRecording('audio/guitar_di_jazz_hop.wav');
  const centersHz = trackWahCenterHz(guitar, {'autowah.cutoffHz': 800, 'autowah.sensitivity': 1});
  const openCount = centersHz.filter(centerHz => centerHz >= 1600).length;
  expect(openCount / centersHz.length).toBeGreaterThan(0.5);
});
