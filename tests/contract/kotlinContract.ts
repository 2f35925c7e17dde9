import { findMatches } from './moduleSources';

const PRIMITIVE_TYPES: Record<string, string> = {
  String: 'string',
  Boolean: 'boolean',
  Int: 'number',
  Long: 'number',
};

function toTypeScriptType(kotlinType: string): string {
  if (kotlinType.endsWith('?')) return `${toTypeScriptType(kotlinType.slice(0, -1))} | null`;
  const elementType = /^List<(.+)>$/.exec(kotlinType)?.[1];
  if (elementType) return `${toTypeScriptType(elementType)}[]`;
  return PRIMITIVE_TYPES[kotlinType] ?? kotlinType.replace(/Record$/, '');
}

function parseDeclarations(text: string, pattern: RegExp): string[] {
  return findMatches(text, pattern).map(
    ([name, type = '']) => `${name}: ${toTypeScriptType(type)}`,
  );
}

function findNames(text: string, pattern: RegExp): string[] {
  return findMatches(text, pattern).flat();
}

/** One line for each thing that crosses the bridge, in the format of `getTypeScriptContract`. */
export function getKotlinContract(source: string): string[] {
  const functions = findMatches(source, /AsyncFunction\("(\w+)"\) Coroutine \{([^{}]*?)->/g).map(
    ([name, parameters = '']) =>
      `function ${name}(${parseDeclarations(parameters, /(\w+): ([\w<>?]+)/g).join(', ')})`,
  );
  const fields = findMatches(source, /data class (\w+)Record\(([^)]*)\) : Record/g).flatMap(
    ([name, body = '']) =>
      parseDeclarations(body, /@Field val (\w+): ([\w<>?]+)/g).map(
        (field) => `field ${name}.${field}`,
      ),
  );
  const eventNames = findNames(source, /\bEvents\(([^)]*)\)/g).flatMap((list) =>
    findNames(list, /"(\w+)"/g),
  );
  const payloads = findMatches(source, /sendEvent\("(\w+)", mapOf\(([^)]*)\)/g).map(
    ([name, entries = '']) => `payload ${name}(${findNames(entries, /"(\w+)" to/g).join(', ')})`,
  );
  const errorCodes = findNames(source, /enum class ErrorCode \{([^}]*)\}/g).flatMap((body) =>
    findNames(body, /(\w+)/g),
  );
  return [
    ...findNames(source, /\bName\("(\w+)"\)/g).map((name) => `module ${name}`),
    ...functions,
    ...fields,
    ...eventNames.map((name) => `event ${name}`),
    ...payloads,
    ...errorCodes.map((code) => `error ${code}`),
  ];
}
