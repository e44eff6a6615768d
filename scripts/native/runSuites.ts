import path from 'node:path';
import {globSync} from 'tinyglobby';
import {assertToolsInstalled, CLANG, REPOSITORY_ROOT, runCommand} from './tools';

const SANITIZERS_BY_BUILD = {address: 'address,undefined,float-cast-overflow', thread: 'thread'};

export function listSuites(): string[] {
  const testPaths = globSync('*/*_test.cpp', {cwd: path.join(REPOSITORY_ROOT, 'test/native')});
  return [...new Set(testPaths.map(testPath => path.dirname(testPath)))].sort();
}

/** Builds and runs one doctest suite under each set of sanitizers. */
export function runSuite(suite: string): void {
  assertToolsInstalled([
    CLANG,
    {command: 'cmake', debianPackages: 'cmake doctest-dev'},
    {command: 'ninja', debianPackages: 'ninja-build'},
  ]);
  for (const [buildName, sanitizers] of Object.entries(SANITIZERS_BY_BUILD)) {
    const buildDirectory = `build/native/${suite}-${buildName}`;
    console.log(`Suite ${suite} with -fsanitize=${sanitizers}`);
    runCommand('cmake', [
      ...['-S', 'test/native', '-B', buildDirectory, '-G', 'Ninja', '--log-level=WARNING'],
      `-DCMAKE_CXX_COMPILER=${CLANG.command}`,
      `-DTEYURA_SANITIZERS=${sanitizers}`,
    ]);
    runCommand('cmake', ['--build', buildDirectory, '--target', `${suite}_tests`]);
    runCommand(`${buildDirectory}/${suite}_tests`, ['--no-intro']);
  }
}
