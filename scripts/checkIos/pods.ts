import {realpathSync} from 'node:fs';
import path from 'node:path';
import type {Node} from 'web-tree-sitter';
import {findFiles, getRelativePath, readText, runReactNative} from './repository';
import {EXTENSION_TARGET, type Target} from './targets';
import {findNodes, parseSource} from './treeSitter';

export interface NativePackage {
  name: string;
  directory: string;
  podName: string;
}

interface AutolinkedDependency {
  name: string;
  root: string;
  platforms: {ios: {podspecPath: string} | null};
}

/** Lists the packages that React Native's autolinking offers to the Podfile. */
export function listNativePackages(): NativePackage[] {
  const {dependencies} = JSON.parse(runReactNative(['config']));
  return Object.values<AutolinkedDependency>(dependencies).flatMap(({name, root, platforms}) => {
    if (!platforms.ios) {
      return [];
    }
    const podName = path.basename(platforms.ios.podspecPath, '.podspec');
    return {name, directory: getRelativePath(realpathSync(root)), podName};
  });
}

function readStrings(node: Node): string[] {
  return findNodes(node, 'string_content').map(content => content.text);
}

/** Returns the string literals that a Ruby file assigns to the constant or attribute `name`. */
async function readAssignedStrings(filePath: string, name: string): Promise<string[]> {
  const assignment = findNodes(await parseSource('ruby', readText(filePath)), 'assignment').find(
    node => node.childForFieldName('left')?.text.split('.').at(-1) === name,
  );
  if (!assignment) {
    throw new Error(`${filePath} does not assign ${name}`);
  }
  return readStrings(assignment);
}

/** Returns those of `packages` that the Podfile does not link into `target`. */
export async function findUnlinkedPackages(
  target: Target,
  packages: NativePackage[],
): Promise<NativePackage[]> {
  if (target === EXTENSION_TARGET) {
    const includedNames = await readAssignedStrings('ios/Podfile', 'EXTENSION_PACKAGES');
    return packages.filter(({name}) => !includedNames.includes(name));
  }
  const excludedNames = await readAssignedStrings('ios/Podfile', 'EXTENSION_ONLY_PACKAGES');
  return packages.filter(({name}) => excludedNames.includes(name));
}

export async function listPodSources(podspecPath: string): Promise<string[]> {
  const directory = path.dirname(podspecPath);
  const patterns = await readAssignedStrings(podspecPath, 'source_files');
  return findFiles(patterns, directory).map(filePath => path.join(directory, filePath));
}

export async function listPodDependencies(podspecPath: string): Promise<string[]> {
  return findNodes(await parseSource('ruby', readText(podspecPath)), 'call')
    .filter(call => call.childForFieldName('method')?.text === 'dependency')
    .map(call => readStrings(call)[0]);
}
