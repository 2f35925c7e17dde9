import ts from 'typescript';

import { NATIVE_ERROR_CODES } from '@/types/errors';

import { findMatches, MODULE_DIRECTORY, readProjectFile } from './moduleSources';

const SOURCE_PATHS = [`${MODULE_DIRECTORY}/index.ts`, 'types/gateway.ts', 'types/nativeFacts.ts'];

const source = SOURCE_PATHS.map(readProjectFile).join('\n');
const { statements } = ts.createSourceFile('contract.ts', source, ts.ScriptTarget.Latest, true);

function findInterface(name: string): ts.InterfaceDeclaration | undefined {
  return statements.filter(ts.isInterfaceDeclaration).find((node) => node.name.text === name);
}

function getMembers(interfaceName: string): ts.TypeElement[] {
  const node = findInterface(interfaceName);
  if (!node) throw new Error(`No interface named ${interfaceName} in ${SOURCE_PATHS.join(', ')}`);
  const baseNames = node.heritageClauses?.flatMap(({ types }) =>
    types.map((type) => type.getText()),
  );
  return [...(baseNames ?? []).flatMap(getMembers), ...node.members];
}

/** The interfaces that `members` refer to, directly or through other interfaces. */
function findRecordNames(members: ts.TypeElement[]): string[] {
  const names = members
    .flatMap((member) => findMatches(member.getText(), /\b([A-Z]\w+)/g).flat())
    .filter(findInterface);
  return [...new Set(names.flatMap((name) => [name, ...findRecordNames(getMembers(name))]))];
}

// Kotlin receives an omitted property as null.
function formatDeclaration(node: ts.ParameterDeclaration | ts.PropertySignature): string {
  return `${node.name.getText()}: ${node.type?.getText()}${node.questionToken ? ' | null' : ''}`;
}

function getEventLines(): string[] {
  return findMatches(source, /^ {2}(on\w+)\(event: \{([^}]*)\}/gm).flatMap(([name, body = '']) => [
    `event ${name}`,
    `payload ${name}(${findMatches(body, /(\w+):/g).join(', ')})`,
  ]);
}

/** One line for each thing that crosses the bridge. */
export function getTypeScriptContract(): string[] {
  const methods = getMembers('PackageGatewayFunctions').filter(ts.isMethodSignature);
  return [
    ...findMatches(source, />\('(\w+)'\);/g).map(([name]) => `module ${name}`),
    ...methods.map(
      ({ name, parameters }) =>
        `function ${name.getText()}(${parameters.map(formatDeclaration).join(', ')})`,
    ),
    ...findRecordNames(methods).flatMap((name) =>
      getMembers(name)
        .filter(ts.isPropertySignature)
        .map((property) => `field ${name}.${formatDeclaration(property)}`),
    ),
    ...getEventLines(),
    ...NATIVE_ERROR_CODES.map((code) => `error ${code}`),
  ];
}
