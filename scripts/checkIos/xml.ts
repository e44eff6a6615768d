import {XMLValidator} from 'fast-xml-parser';
import {readText} from './repository';

/** Returns the text of `filePath`. Throws, naming the line, unless it is well-formed XML. */
export function readXml(filePath: string): string {
  const text = readText(filePath);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return text;
}
