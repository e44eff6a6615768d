import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {globSync} from 'tinyglobby';
import {z} from 'zod';
import {REPOSITORY_ROOT, WASM_FLAGS} from '../native/tools';

const manifestSchema = z.object({
  sources: z.array(z.string()).nonempty(),
  headers: z.array(z.string()),
  includeDirectories: z.array(z.string()),
  exports: z.array(z.string()).nonempty(),
});

/** Paths are relative to the repository root. */
export interface WasmModule {
  readonly name: string;
  readonly binaryPath: string;
  readonly hashPath: string;
  readonly inputPaths: readonly string[];
  readonly compilerArguments: readonly string[];
}

export function readRepositoryFile(relativePath: string): string {
  return readFileSync(path.join(REPOSITORY_ROOT, relativePath), 'utf8').replaceAll('\r\n', '\n');
}

function findFiles(patterns: string[]): string[] {
  return globSync(patterns, {cwd: REPOSITORY_ROOT}).sort();
}

function loadModule(manifestPath: string): WasmModule {
  const manifest = manifestSchema.parse(JSON.parse(readRepositoryFile(manifestPath)));
  const directory = path.posix.dirname(manifestPath);
  const name = path.posix.basename(directory);
  const binaryPath = `${directory}/${name}.wasm`;
  const sourcePaths = findFiles(manifest.sources);
  return {
    name,
    binaryPath,
    hashPath: `${directory}/sources.sha256`,
    inputPaths: [...sourcePaths, ...findFiles(manifest.headers)],
    compilerArguments: [
      ...WASM_FLAGS,
      ...manifest.includeDirectories.map(includeDirectory => `-I${includeDirectory}`),
      ...manifest.exports.map(functionName => `-Wl,--export=${functionName}`),
      ...sourcePaths,
      `--output=${binaryPath}`,
    ],
  };
}

export function listWasmModules(name = '*'): WasmModule[] {
  return findFiles([`dev/wasm/${name}/module.json`]).map(loadModule);
}

/** Hashes everything that determines a module's binary, apart from the compiler itself. */
export function computeSourceHash({compilerArguments, inputPaths}: WasmModule): string {
  const inputs = [compilerArguments, inputPaths, inputPaths.map(readRepositoryFile)];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}
