import {statSync} from 'node:fs';
import path from 'node:path';
import {findUnlinkedPackages, listNativePackages} from './pods';
import type {Report} from './report';
import {
  createOutputDirectory,
  getRelativePath,
  readText,
  runReactNative,
  runTool,
} from './repository';
import {TARGETS, type Target} from './targets';

/** The hosts for which the hermes-compiler package has a binary. */
const HERMESC_DIRECTORIES: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Bundles as a Release build does, and returns the paths of the bundled modules. */
function buildBundle({entryFile}: Target, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return JSON.parse(readText(sourceMapPath)).sources.map(getRelativePath);
}

function checkBytecode(target: Target, bundlePath: string, report: Report): void {
  const {entryFile, maxBytecodeBytes = Infinity} = target;
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_DIRECTORIES[host]) {
    report.addNote(`${entryFile}: not compiled, because hermesc has no binary for ${host}`);
    return;
  }
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[host]}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  // The Xcode phases set SOURCEMAP_FILE, which likewise moves debug information out of the bytecode.
  runTool(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const {size} = statSync(bytecodePath);
  report.addNote(`${entryFile}: ${formatSize(size)} of Hermes bytecode`);
  report.expect(
    size <= maxBytecodeBytes,
    `${entryFile}: the bytecode exceeds ${formatSize(maxBytecodeBytes)}`,
  );
}

export async function checkBundles(report: Report): Promise<void> {
  const outputDirectory = createOutputDirectory('bundles');
  const packages = listNativePackages();
  for (const target of TARGETS) {
    const bundlePath = path.join(outputDirectory, `${target.bundleName}.jsbundle`);
    const modulePaths = buildBundle(target, bundlePath);

    for (const prefix of target.forbiddenModules) {
      const forbiddenPath = modulePaths.find(modulePath => modulePath.startsWith(prefix));
      report.expect(!forbiddenPath, `${target.entryFile} must not bundle ${forbiddenPath}`);
    }
    for (const {name, directory} of await findUnlinkedPackages(target, packages)) {
      report.expect(
        !modulePaths.some(modulePath => modulePath.startsWith(`${directory}/`)),
        `${target.entryFile} bundles ${name}, which ios/Podfile does not link into ${target.name}`,
      );
    }
    checkBytecode(target, bundlePath, report);
  }
}
