import type {Node} from 'web-tree-sitter';
import {readText} from './repository';
import {findNodes, parseSource} from './treeSitter';

export interface SwiftType {
  name: string;
  supertypes: string[];
  /** Properties by name, and methods as `name(label:label:)`. */
  members: string[];
}

function getChildren(node: Node | null, type: string): Node[] {
  return (node?.namedChildren ?? []).filter((child): child is Node => child?.type === type);
}

function formatMethod(declaration: Node): string {
  const labels = getChildren(declaration, 'parameter').map(
    parameter => `${parameter.firstChild?.text}:`,
  );
  return `${declaration.childForFieldName('name')?.text}(${labels.join('')})`;
}

function formatProperty(declaration: Node): string {
  return findNodes(declaration, 'simple_identifier')[0].text;
}

/** Reads the classes or the protocols that the files in `filePaths` declare. */
export async function readSwiftTypes(
  filePaths: string[],
  kind: 'class' | 'protocol',
): Promise<SwiftType[]> {
  const memberPrefix = kind === 'protocol' ? 'protocol_' : '';
  const types: SwiftType[] = [];
  for (const filePath of filePaths) {
    const root = await parseSource('swift', readText(filePath));
    for (const declaration of findNodes(root, `${kind}_declaration`)) {
      const body = declaration.childForFieldName('body');
      types.push({
        name: declaration.childForFieldName('name')?.text ?? '',
        supertypes: getChildren(declaration, 'inheritance_specifier').map(({text}) => text),
        members: [
          ...getChildren(body, `${memberPrefix}property_declaration`).map(formatProperty),
          ...getChildren(body, `${memberPrefix}function_declaration`).map(formatMethod),
        ],
      });
    }
  }
  return types;
}
