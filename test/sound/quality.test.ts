import {QUALITY_CASES} from './qualityCases';

test.each(QUALITY_CASES)('$name: residue is at most $targetDb dB', ({measureDb, targetDb}) => {
  expect(measureDb()).toBeLessThanOrEqual(targetDb);
});
