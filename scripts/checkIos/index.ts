import {checkBundles} from './checkBundles';
import {checkCodegen} from './checkCodegen';
import {checkNitrogen} from './checkNitrogen';
import {checkProject} from './checkProject';
import {checkPropertyLists} from './checkPropertyLists';
import {checkResources} from './checkResources';
import {checkSources} from './checkSources';
import {checkSyntax} from './checkSyntax';
import {Report} from './report';

const CHECKS: Record<string, (report: Report) => void | Promise<void>> = {
  project: checkProject,
  plists: checkPropertyLists,
  resources: checkResources,
  syntax: checkSyntax,
  sources: checkSources,
  codegen: checkCodegen,
  nitrogen: checkNitrogen,
  bundles: checkBundles,
};

async function runCheck(name: string): Promise<Report> {
  const report = new Report();
  try {
    if (!Object.hasOwn(CHECKS, name)) {
      throw new Error(`Unknown check; expected one of: ${Object.keys(CHECKS).join(', ')}`);
    }
    await CHECKS[name](report);
  } catch (error) {
    report.addError(String(error));
  }
  return report;
}

/** Runs the checks in `names`, or all of them if it is empty. */
async function runChecks(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const {errors, notes} = await runCheck(name);
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    notes.forEach(note => console.log(`  ${note}`));
    errors.forEach(error => console.log(`  error: ${error}`));
    if (errors.length > 0) {
      process.exitCode = 1;
    }
  }
}

runChecks(process.argv.slice(2));
