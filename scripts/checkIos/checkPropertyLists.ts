import {isDeepStrictEqual} from 'node:util';
import {parse as parseOpenStep} from '@bacons/xcode/json';
import {parse} from 'plist';
import type {Report} from './report';
import {readText} from './repository';
import {TARGETS, type Target} from './targets';
import {readXml} from './xml';

type Dictionary = Record<string, unknown>;

const LANGUAGES = ['en', 'ja'];
const APP_GROUP = '$(TEYURA_APP_GROUP)';
const SCENE =
  'UIApplicationSceneManifest/UISceneConfigurations/UIWindowSceneSessionRoleApplication/0';
const COMPONENT = 'NSExtension/NSExtensionAttributes/AudioComponents/0';

function readPropertyList(filePath: string): Dictionary {
  return parse(readXml(filePath)) as Dictionary;
}

function readStringsFile(filePath: string): Dictionary {
  try {
    // A strings file is an OpenStep dictionary, like a project file, without the outer braces.
    return parseOpenStep(`// !$*UTF8*$!\n{${readText(filePath)}}`);
  } catch (error) {
    throw new Error(`${filePath}: ${error}`);
  }
}

/** The keys of `expectedValues` are paths into the property list, separated by slashes. */
function checkValues(filePath: string, expectedValues: Dictionary, report: Report): void {
  const propertyList = readPropertyList(filePath);
  for (const [keyPath, expected] of Object.entries(expectedValues)) {
    const actual = keyPath
      .split('/')
      .reduce<unknown>((value, key) => (value as Dictionary | undefined)?.[key], propertyList);
    report.expect(
      isDeepStrictEqual(actual, expected),
      `${filePath}: ${keyPath} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
  }
}

function checkLocalizations({name, localizedKeys}: Target, report: Report): void {
  const info = readPropertyList(`ios/${name}/Info.plist`);
  localizedKeys.forEach(key => report.expect(info[key], `ios/${name}/Info.plist lacks ${key}`));
  for (const language of LANGUAGES) {
    const filePath = `ios/${name}/${language}.lproj/InfoPlist.strings`;
    const strings = readStringsFile(filePath);
    localizedKeys.forEach(key => report.expect(strings[key], `${filePath} lacks ${key}`));
  }
}

/** Covers the values whose absence builds without complaint and fails only on a device. */
export function checkPropertyLists(report: Report): void {
  for (const target of TARGETS) {
    const directory = `ios/${target.name}`;
    checkValues(
      `${directory}/Info.plist`,
      {AppGroupIdentifier: APP_GROUP, UIAppFonts: ['Feather.ttf']},
      report,
    );
    checkValues(
      `${directory}/${target.name}.entitlements`,
      {'com.apple.security.application-groups': [APP_GROUP]},
      report,
    );
    checkValues(
      `${directory}/PrivacyInfo.xcprivacy`,
      {NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false},
      report,
    );
    checkLocalizations(target, report);
  }
  checkValues('ios/Teyura/Teyura.entitlements', {'inter-app-audio': true}, report);
  checkValues(
    'ios/Teyura/Info.plist',
    {
      UIBackgroundModes: ['audio'],
      [`${SCENE}/UISceneDelegateClassName`]: '$(PRODUCT_MODULE_NAME).SceneDelegate',
    },
    report,
  );
  checkValues(
    'ios/TeyuraEffect/Info.plist',
    {
      'NSExtension/NSExtensionPointIdentifier': 'com.apple.AudioUnit-UI',
      'NSExtension/NSExtensionPrincipalClass': 'TeyuraEffectViewController',
      // Hosts find the effect in their saved projects by these three codes.
      [`${COMPONENT}/type`]: 'aufx',
      [`${COMPONENT}/subtype`]: 'Tyfx',
      [`${COMPONENT}/manufacturer`]: 'Tyra',
    },
    report,
  );
}
