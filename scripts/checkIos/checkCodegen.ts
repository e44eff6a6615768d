import path from 'node:path';
import {listDefinedMethods, listProtocolMethods} from './objcMethods';
import type {Report} from './report';
import {createOutputDirectory, findFiles, readText, runReactNative} from './repository';

interface CodegenConfig {
  name: string;
  ios?: {modulesProvider?: Record<string, string>; componentProvider?: Record<string, string>};
}

function checkPackage(
  packageDirectory: string,
  {name, ios}: CodegenConfig,
  outputDirectory: string,
  report: Report,
): void {
  const sources = findFiles(`${packageDirectory}/ios/**/*.{m,mm}`).map(readText);
  const definedMethods = sources.flatMap(listDefinedMethods);
  const generatedMethods = findFiles(`**/${name}/*.h`, outputDirectory).flatMap(headerPath =>
    listProtocolMethods(readText(path.join(outputDirectory, headerPath))),
  );

  report.expect(generatedMethods.length > 0, `${name}: codegen generated no method`);
  for (const method of generatedMethods) {
    report.expect(definedMethods.includes(method), `${name}: -${method} is not implemented`);
  }
  for (const className of Object.values({...ios?.modulesProvider, ...ios?.componentProvider})) {
    report.expect(
      sources.some(source => new RegExp(`^@implementation ${className}\\b`, 'm').test(source)),
      `${name}: the provider class ${className} is not implemented`,
    );
  }
  report.addNote(`${name}: ${generatedMethods.length} methods`);
}

export function checkCodegen(report: Report): void {
  const outputDirectory = createOutputDirectory('codegen');
  runReactNative(['codegen', '--platform=ios', `--outputPath=${outputDirectory}`]);
  for (const manifestPath of findFiles('libs/*/package.json')) {
    const {codegenConfig} = JSON.parse(readText(manifestPath));
    if (codegenConfig) {
      checkPackage(path.dirname(manifestPath), codegenConfig, outputDirectory, report);
    }
  }
}
