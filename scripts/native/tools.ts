import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export interface Tool {
  readonly command: string;
  readonly debianPackages: string;
}

export const CLANG: Tool = {command: 'clang++-19', debianPackages: 'clang-19 libclang-rt-19-dev'};

export const WASM_TOOLS: readonly Tool[] = [CLANG.command, 'wasm-ld-19'].map(command => ({
  command,
  debianPackages:
    'clang-19 lld-19 wasi-libc libc++-19-dev-wasm32 libc++abi-19-dev-wasm32 libclang-rt-19-dev-wasm32',
}));

export const ENGINE_INCLUDE_FLAG = '-Ilibs/teyura-dsp/include';
export const ENGINE_ARGUMENTS = [ENGINE_INCLUDE_FLAG, 'libs/teyura-dsp/src/teyura.cpp'];

/** Without fused multiply-add, every platform rounds alike. */
export const RELEASE_FLAGS = ['-std=c++20', '-O3', '-DNDEBUG', '-ffp-contract=off'];

export const NATIVE_RELEASE_FLAGS = [
  ...RELEASE_FLAGS,
  ...(process.arch === 'x64' ? ['-msse4.1'] : []),
];

export const WASM_FLAGS = [
  '--target=wasm32-wasi',
  ...RELEASE_FLAGS,
  '-flto',
  '-fno-exceptions',
  '-fno-rtti',
  '-msimd128',
  '-mbulk-memory',
  '-mnontrapping-fptoint',
  '-mexec-model=reactor',
  '-Wl,--strip-all',
];

/** Throws one error that names every missing tool. */
export function assertToolsInstalled(tools: readonly Tool[]): void {
  const messages = tools
    .filter(tool => spawnSync(tool.command, ['--version']).error)
    .map(tool => `${tool.command} is not on PATH (Debian packages: ${tool.debianPackages}).`);
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

/** Runs a command in the repository root with inherited output, and throws if it fails. */
export function runCommand(command: string, args: readonly string[]): void {
  const {status, signal, error} = spawnSync(command, args, {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(`${command} failed: ${error?.message ?? signal ?? `exit code ${status}`}`);
  }
}

/** Runs a script's entry function, and reports a failure without a stack trace. */
export async function runScript(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
