import {generateParameterHeader, PARAMETER_HEADER_PATH} from '../../scripts/wasm/parameterHeader';
import {
  computeSourceHash,
  listWasmModules,
  readRepositoryFile,
} from '../../scripts/wasm/wasmModules';

describe('files that `npm run dsp:build` regenerates', () => {
  test('the C++ parameter table matches src/config/parameterTable.ts', () => {
    expect(readRepositoryFile(PARAMETER_HEADER_PATH)).toBe(generateParameterHeader());
  });

  test.each(listWasmModules())('$binaryPath was built from the current sources', wasmModule => {
    expect(readRepositoryFile(wasmModule.hashPath).trim()).toBe(computeSourceHash(wasmModule));
  });
});
