import path from 'node:path';
import {PBXFileReference, PBXNativeTarget, XcodeProject, type PBXGroup} from '@bacons/xcode';
import {getAbsolutePath} from './repository';
import type {Target} from './targets';

interface ProjectFile {
  filePath: string;
  /** The ids of the file and its group: a build phase refers to a localized file by its group. */
  objectIds: string[];
}

export function openProject(): XcodeProject {
  return XcodeProject.open(getAbsolutePath('ios/Teyura.xcodeproj/project.pbxproj'));
}

export function getNativeTarget(project: XcodeProject, {name}: Target): PBXNativeTarget {
  const nativeTarget = project.rootObject.props.targets.find(({props}) => props.name === name);
  if (!nativeTarget || !PBXNativeTarget.is(nativeTarget)) {
    throw new Error(`The project has no target named ${name}`);
  }
  return nativeTarget;
}

/** Skips what the repository does not contain: SDK frameworks, products and CocoaPods' files. */
function listGroupFiles(group: PBXGroup, directory: string): ProjectFile[] {
  return group.props.children
    .filter(({props}) => props.sourceTree === '<group>' && props.path !== 'Pods')
    .flatMap(child => {
      const childPath = path.join(directory, child.props.path ?? '');
      return PBXFileReference.is(child)
        ? {filePath: childPath, objectIds: [child.uuid, group.uuid]}
        : listGroupFiles(child as PBXGroup, childPath);
    });
}

function listProjectFiles(project: XcodeProject): ProjectFile[] {
  return listGroupFiles(project.rootObject.props.mainGroup, 'ios');
}

export function listReferencedFiles(project: XcodeProject): string[] {
  return listProjectFiles(project).map(({filePath}) => filePath);
}

/** Lists the files that any build phase of `target` compiles or copies. */
export function listBuildFiles(project: XcodeProject, target: Target): string[] {
  const builtIds = getNativeTarget(project, target).props.buildPhases.flatMap(phase =>
    phase.props.files.map(file => file.props.fileRef?.uuid),
  );
  return listProjectFiles(project)
    .filter(({objectIds}) => objectIds.some(id => builtIds.includes(id)))
    .map(({filePath}) => filePath);
}
