import {DEFAULT_GESTURE_MAPPINGS} from '@/config/defaults';
import {
  assignGestureSource,
  findGestureMapping,
  findReadoutMapping,
  getMappingKey,
  getReadoutAxis,
} from '@/services/gesture/gestureMappings';

function listSources(mappings, key) {
  return mappings.filter(mapping => getMappingKey(mapping) === key).map(mapping => mapping.source);
}

test('a hand source replaces the hand mapping and leaves the tilt mapping', () => {
  const mappings = assignGestureSource(DEFAULT_GESTURE_MAPPINGS, 'tremolo.rateHz', 'handOpenness');
  expect(listSources(mappings, 'tremolo.rateHz')).toEqual(['handOpenness', 'tiltPitch']);
});

test('"none" clears both mappings', () => {
  const mappings = assignGestureSource(DEFAULT_GESTURE_MAPPINGS, 'tremolo.rateHz', 'none');
  expect(listSources(mappings, 'tremolo.rateHz')).toEqual([]);
});

test('the first mapping of a parameter spans its whole range', () => {
  const mappings = assignGestureSource([], 'flanger.depthMs', 'tiltRoll');
  expect(findGestureMapping(mappings, 'flanger.depthMs', 'motion')).toMatchObject({
    min: 0,
    max: 10,
  });
});

test('an axis that drives several parameters shows the first', () => {
  const gestureMappings = assignGestureSource(
    DEFAULT_GESTURE_MAPPINGS,
    'flanger.depthMs',
    'tiltRoll',
  );
  expect(findReadoutMapping({effect: 'flanger', gestureMappings}, 'tiltRoll').param).toBe(
    'depthMs',
  );
});

test('mode Off shows the hand axes', () => {
  expect([getReadoutAxis('off', 'x'), getReadoutAxis('off', 'y')]).toEqual([
    'handOpenness',
    'handHeight',
  ]);
});
