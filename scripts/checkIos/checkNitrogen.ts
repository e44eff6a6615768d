import path from 'node:path';
import type {Report} from './report';
import {createOutputDirectory, findFiles, readText, runTool} from './repository';
import {readSwiftTypes, type SwiftType} from './swiftTypes';

const PACKAGE_DIRECTORY = 'libs/teyura-hand-pose';
const GENERATED_DIRECTORY = `${PACKAGE_DIRECTORY}/nitrogen/generated`;
const CAMERA_PROTOCOL_FILES = [
  'ios/Public/NativeCameraOutput.swift',
  'ios/Public/ResolutionNegotiationParticipant.swift',
  'nitrogen/generated/ios/swift/HybridCameraOutputSpec.swift',
].map(filePath => `node_modules/react-native-vision-camera/${filePath}`);

function readDirectory(directory: string): Map<string, string> {
  return new Map(
    findFiles('**', directory).map(name => [name, readText(path.join(directory, name))]),
  );
}

function checkGeneratedFiles(report: Report): void {
  const outputDirectory = createOutputDirectory('nitrogen');
  runTool('node_modules/.bin/nitrogen', [`--out=${outputDirectory}`], PACKAGE_DIRECTORY);
  const expectedFiles = readDirectory(outputDirectory);
  const actualFiles = readDirectory(GENERATED_DIRECTORY);
  for (const name of new Set([...expectedFiles.keys(), ...actualFiles.keys()])) {
    report.expect(
      actualFiles.get(name) === expectedFiles.get(name),
      `${name} is stale: run "npm run generate" in ${PACKAGE_DIRECTORY}`,
    );
  }
}

function listRequiredMembers({supertypes}: SwiftType, protocols: SwiftType[]): string[] {
  // A class adopts the generated protocol HybridXSpec_protocol through the alias HybridXSpec.
  return protocols
    .filter(({name}) => supertypes.includes(name.replace(/_protocol$/, '')))
    .flatMap(protocol => [...protocol.members, ...listRequiredMembers(protocol, protocols)]);
}

async function checkConformance(report: Report): Promise<void> {
  const specFiles = findFiles(`${GENERATED_DIRECTORY}/ios/swift/Hybrid*Spec.swift`);
  const protocols = await readSwiftTypes([...specFiles, ...CAMERA_PROTOCOL_FILES], 'protocol');
  const classes = await readSwiftTypes(findFiles(`${PACKAGE_DIRECTORY}/ios/*.swift`), 'class');

  for (const specName of specFiles.map(filePath => path.basename(filePath, '.swift'))) {
    report.expect(
      classes.some(({supertypes}) => supertypes.includes(specName)),
      `No class implements ${specName}`,
    );
  }
  for (const swiftClass of classes) {
    const requiredMembers = listRequiredMembers(swiftClass, protocols);
    for (const member of requiredMembers) {
      report.expect(swiftClass.members.includes(member), `${swiftClass.name} lacks ${member}`);
    }
    if (requiredMembers.length > 0) {
      report.addNote(`${swiftClass.name}: ${requiredMembers.length} members`);
    }
  }
}

export async function checkNitrogen(report: Report): Promise<void> {
  checkGeneratedFiles(report);
  await checkConformance(report);
}
