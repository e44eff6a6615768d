import path from 'node:path';
import {
  findUnlinkedPackages,
  listNativePackages,
  listPodDependencies,
  listPodSources,
  type NativePackage,
} from './pods';
import type {Report} from './report';
import {findFiles} from './repository';
import {TARGETS, type Target} from './targets';
import {listBuildFiles, openProject} from './xcodeProject';

const COMPILED_EXTENSIONS = 'c,cpp,m,mm,swift';

function getPodspecPath({directory, podName}: NativePackage): string {
  return path.join(directory, `${podName}.podspec`);
}

function isLocal({directory}: NativePackage): boolean {
  return directory.startsWith('libs/');
}

function checkTargetMembership(report: Report): void {
  const project = openProject();
  const builtFiles: string[] = [];
  for (const target of TARGETS) {
    const targetFiles = listBuildFiles(project, target);
    const pattern = `ios/${target.name}/**/*.{${COMPILED_EXTENSIONS},storyboard,strings,xcprivacy}`;
    for (const filePath of findFiles(pattern)) {
      report.expect(targetFiles.includes(filePath), `${filePath} is not in target ${target.name}`);
    }
    builtFiles.push(...targetFiles);
  }
  const targetDirectories = TARGETS.map(({name}) => `!ios/${name}/**`);
  for (const filePath of findFiles([`ios/**/*.{${COMPILED_EXTENSIONS}}`, ...targetDirectories])) {
    report.expect(builtFiles.includes(filePath), `${filePath} is in no target`);
  }
}

async function checkPodMembership(packages: NativePackage[], report: Report): Promise<void> {
  const podSources: string[] = [];
  for (const localPackage of packages.filter(isLocal)) {
    podSources.push(...(await listPodSources(getPodspecPath(localPackage))));
  }
  // Nitrogen adds its own output to the podspec.
  const patterns = [`libs/**/*.{${COMPILED_EXTENSIONS},h,hpp}`, '!libs/*/nitrogen/**'];
  for (const filePath of findFiles(patterns)) {
    report.expect(podSources.includes(filePath), `${filePath} is in no autolinked pod`);
  }
}

/** CocoaPods would silently link an excluded pod that an included one depends on. */
async function checkPodDependencies(
  target: Target,
  packages: NativePackage[],
  report: Report,
): Promise<void> {
  const unlinkedPods = (await findUnlinkedPackages(target, packages)).map(({podName}) => podName);
  const linkedPackages = packages.filter(({podName}) => !unlinkedPods.includes(podName));
  for (const localPackage of linkedPackages.filter(isLocal)) {
    for (const dependency of await listPodDependencies(getPodspecPath(localPackage))) {
      report.expect(
        !unlinkedPods.includes(dependency),
        `${localPackage.podName} depends on ${dependency}, which ${target.name} excludes`,
      );
    }
  }
}

export async function checkSources(report: Report): Promise<void> {
  const packages = listNativePackages();
  checkTargetMembership(report);
  await checkPodMembership(packages, report);
  for (const target of TARGETS) {
    await checkPodDependencies(target, packages, report);
  }
}
