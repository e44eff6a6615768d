import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {buildWasmProgram} from '../wasm/buildWasmProgram';
import {
  assertToolsInstalled,
  CLANG,
  ENGINE_ARGUMENTS,
  NATIVE_RELEASE_FLAGS,
  RELEASE_FLAGS,
  REPOSITORY_ROOT,
  runCommand,
  WASM_TOOLS,
} from './tools';

const ARM_COMPILER = {command: 'aarch64-linux-gnu-g++', debianPackages: 'g++-aarch64-linux-gnu'};
const ARM_EMULATOR = {command: 'qemu-aarch64', debianPackages: 'qemu-user'};

const SOURCE_PATH = 'test/native/agreement/output_hash.cpp';
const BUILD_DIRECTORY = 'build/native/agreement';
const WARNING_FLAGS = ['-Wall', '-Wextra', '-Wshadow', '-Wconversion', '-Werror'];

function buildExecutable(name: string, compiler: string, flags: readonly string[]): string {
  const executablePath = path.join(REPOSITORY_ROOT, BUILD_DIRECTORY, name);
  const sources = [...ENGINE_ARGUMENTS, SOURCE_PATH];
  runCommand(compiler, [...flags, ...WARNING_FLAGS, ...sources, '-o', executablePath]);
  return executablePath;
}

function readHash(command: string, ...args: string[]): bigint {
  return BigInt(execFileSync(command, args, {encoding: 'utf8'}));
}

/** Throws unless this machine, arm64 and WebAssembly render exactly the same bits. */
export function checkAgreement(): void {
  assertToolsInstalled([...WASM_TOOLS, ARM_COMPILER, ARM_EMULATOR]);
  mkdirSync(path.join(REPOSITORY_ROOT, BUILD_DIRECTORY), {recursive: true});

  const hostPath = buildExecutable('host', CLANG.command, NATIVE_RELEASE_FLAGS);
  const armPath = buildExecutable('arm64', ARM_COMPILER.command, [...RELEASE_FLAGS, '-static']);
  const wasm = buildWasmProgram<{computeOutputHash(): bigint}>(
    SOURCE_PATH,
    `${BUILD_DIRECTORY}/agreement.wasm`,
  );
  const hashes = {
    [`${process.arch} (clang)`]: readHash(hostPath),
    'arm64 (g++)': readHash(ARM_EMULATOR.command, armPath),
    WebAssembly: wasm.computeOutputHash(),
  };

  const summary = Object.entries(hashes)
    .map(([platform, hash]) => `\n  ${platform}: ${BigInt.asUintN(64, hash).toString(16)}`)
    .join('');
  if (new Set(Object.values(hashes)).size > 1) {
    throw new Error(`The platforms' output hashes differ:${summary}`);
  }
  console.log(`The platforms' output hashes agree:${summary}`);
}
