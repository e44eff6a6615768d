const METHOD_DECLARATION = /^- *(\([^;{]+);/gm;
const METHOD_DEFINITION = /^- *(\([^;{]+)\{/gm;
const PARAMETER_NAME = /(:\s*\([^)]*\))\s*\w+/g;
const NULLABILITY = /\b(_Nullable|_Nonnull|nullable|nonnull)\b/g;

/** Keeps the selector and the types. React Native passes arguments by the generated types. */
function normalizeSignature(signature: string): string {
  return signature.replace(PARAMETER_NAME, '$1').replace(NULLABILITY, '').replace(/\s+/g, '');
}

function listSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, signature]) => normalizeSignature(signature));
}

/** Lists the instance methods of every protocol in `header`. */
export function listProtocolMethods(header: string): string[] {
  const protocols = header.match(/^@protocol [^]*?^@end/gm) ?? [];
  return protocols.flatMap(protocol => listSignatures(protocol, METHOD_DECLARATION));
}

/** Lists the instance methods that `source` defines. tree-sitter cannot parse Objective-C++. */
export function listDefinedMethods(source: string): string[] {
  return listSignatures(source.replace(/\/\*[^]*?\*\//g, ''), METHOD_DEFINITION);
}
