import {globSync} from 'tinyglobby';
import {assertToolsInstalled, REPOSITORY_ROOT, runCommand} from './tools';
import {PARAMETER_HEADER_PATH} from '../wasm/parameterHeader';

const CLANG_FORMAT = {command: 'clang-format-19', debianPackages: 'clang-format-19'};

export function checkFormat(): void {
  assertToolsInstalled([CLANG_FORMAT]);
  const sourcePaths = globSync('**/*.{h,hpp,cpp,m,mm}', {
    cwd: REPOSITORY_ROOT,
    ignore: ['**/{node_modules,build,Pods,vendor,generated}/**', PARAMETER_HEADER_PATH],
  });
  runCommand(CLANG_FORMAT.command, ['--dry-run', '--Werror', ...sourcePaths]);
  console.log(`${sourcePaths.length} C++ and Objective-C++ files are formatted.`);
}
