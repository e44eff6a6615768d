import path from 'node:path';
import type {Report} from './report';
import {findFiles, readText} from './repository';
import {findErrorLine, parseSource, type GrammarName} from './treeSitter';

const SOURCE_PATTERNS: [GrammarName, string[]][] = [
  ['swift', ['ios/**/*.swift', 'libs/*/ios/**/*.swift']],
  ['objc', ['ios/**/*.{h,m,mm}', 'libs/*/ios/**/*.{h,m,mm}']],
  ['ruby', ['Gemfile', 'ios/Podfile', 'libs/*/*.podspec']],
];

/** No import is resolved, so these macros cannot be expanded. They are removed before parsing. */
const ANNOTATION_MACROS = /\bNS_(ASSUME_NONNULL_(BEGIN|END)|DESIGNATED_INITIALIZER|UNAVAILABLE)\b/g;

function isObjectiveCpp(filePath: string, source: string): boolean {
  const extension = path.extname(filePath);
  return extension === '.mm' || (extension === '.h' && /\w::\w|^namespace /m.test(source));
}

export async function checkSyntax(report: Report): Promise<void> {
  const unreadableFiles: string[] = [];
  for (const [grammarName, patterns] of SOURCE_PATTERNS) {
    let parsedCount = 0;
    for (const filePath of findFiles(patterns)) {
      const source = readText(filePath).replace(ANNOTATION_MACROS, '');
      const errorLine = findErrorLine(await parseSource(grammarName, source));
      if (errorLine === null) {
        parsedCount += 1;
      } else if (isObjectiveCpp(filePath, source)) {
        unreadableFiles.push(filePath);
      } else {
        report.addError(`${filePath}:${errorLine}: syntax error`);
      }
    }
    report.addNote(`${grammarName}: ${parsedCount} files parsed`);
  }
  report.addNote(
    `Not checked, for lack of an Objective-C++ grammar: ${unreadableFiles.length} files`,
  );
  unreadableFiles.forEach(filePath => report.addNote(`  ${filePath}`));
}
