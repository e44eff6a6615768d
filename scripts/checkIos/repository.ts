import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {globSync} from 'tinyglobby';

/** The checks pass paths around relative to this directory. */
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_TOOL_OUTPUT_BYTES = 64 * 1024 * 1024;

export function getAbsolutePath(filePath: string): string {
  return path.resolve(ROOT_DIRECTORY, filePath);
}

export function getRelativePath(filePath: string): string {
  return path.relative(ROOT_DIRECTORY, getAbsolutePath(filePath));
}

export function readText(filePath: string): string {
  return readFileSync(getAbsolutePath(filePath), 'utf8');
}

/** Returns the sorted matches, relative to `directory`. */
export function findFiles(patterns: string | string[], directory = '.'): string[] {
  return globSync(patterns, {
    cwd: getAbsolutePath(directory),
    ignore: ['**/node_modules/**', 'ios/Pods/**', 'ios/build/**'],
  }).sort();
}

/** Creates an empty directory under build/, and returns its absolute path. */
export function createOutputDirectory(name: string): string {
  const directory = getAbsolutePath(`build/ios-check/${name}`);
  rmSync(directory, {recursive: true, force: true});
  mkdirSync(directory, {recursive: true});
  return directory;
}

/** Returns the tool's standard output. Throws, with its standard error, if it fails. */
export function runTool(toolPath: string, args: string[], workingDirectory = '.'): string {
  return execFileSync(getAbsolutePath(toolPath), args, {
    cwd: getAbsolutePath(workingDirectory),
    encoding: 'utf8',
    maxBuffer: MAX_TOOL_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runReactNative(args: string[]): string {
  return runTool('node_modules/.bin/react-native', args);
}
