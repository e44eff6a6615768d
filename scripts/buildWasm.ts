import {chmodSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  assertToolsInstalled,
  CLANG,
  REPOSITORY_ROOT,
  runCommand,
  runScript,
  WASM_TOOLS,
} from './native/tools';
import {generateParameterHeader, PARAMETER_HEADER_PATH} from './wasm/parameterHeader';
import {computeSourceHash, listWasmModules, type WasmModule} from './wasm/wasmModules';

function buildModule(wasmModule: WasmModule): void {
  const sourceHash = computeSourceHash(wasmModule);
  const binaryPath = path.join(REPOSITORY_ROOT, wasmModule.binaryPath);
  runCommand(CLANG.command, wasmModule.compilerArguments);
  // The linker marks its output as executable.
  chmodSync(binaryPath, 0o644);
  writeFileSync(path.join(REPOSITORY_ROOT, wasmModule.hashPath), `${sourceHash}\n`);
  console.log(`${wasmModule.binaryPath}: ${statSync(binaryPath).size} bytes`);
}

runScript(() => {
  const moduleName = process.argv[2] ?? '*';
  writeFileSync(path.join(REPOSITORY_ROOT, PARAMETER_HEADER_PATH), generateParameterHeader());
  const wasmModules = listWasmModules(moduleName);
  if (wasmModules.length === 0) {
    throw new Error(`dev/wasm/${moduleName}/module.json does not exist.`);
  }
  assertToolsInstalled(WASM_TOOLS);
  wasmModules.forEach(buildModule);
});
