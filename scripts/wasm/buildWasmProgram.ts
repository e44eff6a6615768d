import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  CLANG,
  ENGINE_ARGUMENTS,
  ENGINE_INCLUDE_FLAG,
  REPOSITORY_ROOT,
  runCommand,
  WASM_FLAGS,
} from '../native/tools';

/** Compiles the engine with one more source file, and returns the initialised instance's exports. */
export function buildWasmProgram<Exports>(sourcePath: string, binaryPath: string): Exports {
  // Link-time optimisation would otherwise specialise the engine for this one caller.
  const objectPath = `${binaryPath}.o`;
  const compileFlags = ['-fno-lto', '-Qunused-arguments', '--compile'];
  runCommand(CLANG.command, [
    ...WASM_FLAGS,
    ...compileFlags,
    ENGINE_INCLUDE_FLAG,
    sourcePath,
    `--output=${objectPath}`,
  ]);
  runCommand(CLANG.command, [
    ...WASM_FLAGS,
    ...ENGINE_ARGUMENTS,
    objectPath,
    `--output=${binaryPath}`,
  ]);
  const wasmModule = new WebAssembly.Module(readFileSync(path.join(REPOSITORY_ROOT, binaryPath)));
  const wasm = new WebAssembly.Instance(wasmModule).exports as Exports & {_initialize(): void};
  wasm._initialize();
  return wasm;
}
