import {checkAgreement} from './native/checkAgreement';
import {checkFormat} from './native/checkFormat';
import {listSuites, runSuite} from './native/runSuites';
import {runScript} from './native/tools';

const checks = new Map<string, () => void>([
  ['format', checkFormat],
  ['agreement', checkAgreement],
  ...listSuites().map(suite => [suite, () => runSuite(suite)] as const),
]);

runScript(() => {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : checks.keys()) {
    const runCheck = checks.get(name);
    if (!runCheck) {
      throw new Error(`Unknown check "${name}". Expected one of: ${[...checks.keys()].join(', ')}`);
    }
    runCheck();
  }
});
