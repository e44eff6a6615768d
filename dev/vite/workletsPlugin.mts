import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Without the worklets Babel plugin, reanimated's animations freeze and report no error. */
export function createWorkletsPlugin(include: (string | RegExp)[]): Plugin {
  return {
    name: 'teyura:worklets',
    enforce: 'pre',
    transform: {
      filter: {id: include},
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}
