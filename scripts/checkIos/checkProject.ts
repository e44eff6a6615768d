import {existsSync} from 'node:fs';
import {
  PBXCopyFilesBuildPhase,
  PBXShellScriptBuildPhase,
  XCBuildConfiguration,
  type XcodeProject,
} from '@bacons/xcode';
import type {Report} from './report';
import {findFiles, getAbsolutePath, readText} from './repository';
import {APP_TARGET, EXTENSION_TARGET, TARGETS, type Target} from './targets';
import {getNativeTarget, listReferencedFiles, openProject} from './xcodeProject';

const CONFIG_PATH = 'ios/Config.xcconfig';

function checkConfig(project: XcodeProject, report: Report): void {
  for (const {props} of project.rootObject.props.buildConfigurationList.props.buildConfigurations) {
    report.expect(
      props.baseConfigurationReference?.getRealPath() === getAbsolutePath(CONFIG_PATH),
      `The ${props.name} configuration is not based on ${CONFIG_PATH}`,
    );
  }
  const configurations = [...project.values()].filter(object => XCBuildConfiguration.is(object));
  for (const [, key, value] of readText(CONFIG_PATH).matchAll(/^(\w+) *=(.*)$/gm)) {
    report.expect(!value.includes('://'), `${CONFIG_PATH}: omit the URL scheme from ${key}`);
    report.expect(
      configurations.every(({props}) => !(key in props.buildSettings)),
      `The project overrides ${key}, which belongs in ${CONFIG_PATH}`,
    );
  }
}

function checkEmbedding(project: XcodeProject, report: Report): void {
  const app = getNativeTarget(project, APP_TARGET);
  const extension = getNativeTarget(project, EXTENSION_TARGET);
  const embeddedFiles = app.getBuildPhase(PBXCopyFilesBuildPhase)?.props.files ?? [];
  report.expect(app.getDependencyForTarget(extension), 'The app does not depend on the extension');
  report.expect(
    embeddedFiles.some(({props}) => props.fileRef === extension.props.productReference),
    'The app does not embed the extension',
  );
}

function checkBundlePhase(project: XcodeProject, target: Target, report: Report): void {
  const scriptLines = getNativeTarget(project, target)
    .props.buildPhases.filter(phase => PBXShellScriptBuildPhase.is(phase))
    .flatMap(phase => String(phase.props.shellScript).split('\n'));
  for (const line of [
    `export ENTRY_FILE=${target.entryFile}`,
    `export BUNDLE_NAME=${target.bundleName}`,
  ]) {
    report.expect(scriptLines.includes(line), `${target.name}: no script phase has "${line}"`);
  }
  const sources = findFiles(`ios/${target.name}/*.{mm,swift}`).map(readText);
  const resourceLookup = new RegExp(`"${target.bundleName}",?\\s+withExtension: ?@?"jsbundle"`);
  report.expect(
    sources.some(source => resourceLookup.test(source)),
    `${target.name}: no source loads ${target.bundleName}.jsbundle`,
  );
}

function checkScheme(project: XcodeProject, report: Report): void {
  const launchAction = project.getScheme(APP_TARGET.name)?.props.launchAction;
  const launchedTarget = launchAction?.buildableProductRunnable?.buildableReference;
  report.expect(
    launchedTarget?.blueprintIdentifier === getNativeTarget(project, APP_TARGET).uuid,
    `No shared scheme named ${APP_TARGET.name} launches the app target`,
  );
}

export function checkProject(report: Report): void {
  const project = openProject();
  for (const filePath of listReferencedFiles(project)) {
    report.expect(existsSync(getAbsolutePath(filePath)), `${filePath} is referenced but missing`);
  }
  checkConfig(project, report);
  checkEmbedding(project, report);
  checkScheme(project, report);
  TARGETS.forEach(target => checkBundlePhase(project, target, report));
}
