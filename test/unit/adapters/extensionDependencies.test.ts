import {readFileSync} from 'node:fs';

const LINKED_PACKAGES = [
  'react-native-gesture-handler',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-worklets',
  'teyura-extension',
  'teyura-motion',
];

function readCodegenConfig(packageName) {
  return require(`${packageName}/package.json`).codegenConfig;
}

const iosConfigs = LINKED_PACKAGES.map(name => readCodegenConfig(name)?.ios ?? {});
const providerSource = readFileSync(
  require.resolve('../../../ios/TeyuraEffect/TeyuraEffectDependencyProvider.mm'),
  'utf8',
);

describe("the extension's dependency provider", () => {
  test('lists exactly the components of the linked packages', () => {
    const matches = [...providerSource.matchAll(/@"(\w+)" : @"(\w+)"/g)];
    const listedClasses = Object.fromEntries(matches.map(match => match.slice(1)));

    expect(listedClasses).toEqual(
      Object.assign({}, ...iosConfigs.map(config => config.componentProvider)),
    );
  });

  test('lists exactly the modules that need the main queue', () => {
    const [coreLibrary] = readCodegenConfig('react-native').libraries;
    const coreModules = coreLibrary.ios.modules;
    const [, arrayLiteral] = providerSource.match(/MainQueueSetup \{\s+return @\[([^\]]*)\]/);

    expect(arrayLiteral.match(/\w+/g)).toEqual([
      ...Object.keys(coreModules).filter(name => coreModules[name].unstableRequiresMainQueueSetup),
      ...iosConfigs.flatMap(config => config.unstableModulesRequiringMainQueueSetup ?? []),
    ]);
  });
});
