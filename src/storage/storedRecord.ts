import type {z} from 'zod';
import type {KeyValueStorage} from './KeyValueStorage';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export type StorageFault = 'unreadable' | 'writeFailed';

/** Must be repeatable: after a failed write it is applied again to each later read. */
export type Edit<Value> = (current: Value) => Value;

export interface StoredRecord<Value> {
  /** The stored value, with any edits that could not be written applied to it. */
  read(): Value;
  /** Rereads, edits and writes at once, because the other process may have written. */
  update(edit: Edit<Value>): Value;
  write(value: Value): void;
  /** Writes unwritten edits and replaces damaged text. Does nothing when there is neither. */
  flush(): void;
  hasUnwrittenEdits(): boolean;
}

export interface StoredRecordOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  /** Must accept any input, `undefined` included, and fall back to defaults. */
  schema: z.ZodType<Value>;
  onFault(fault: StorageFault): void;
  onWrite(): void;
}

interface Snapshot<Value> {
  text: string | undefined;
  value: Value;
  /** `text` holds something that `value` does not. */
  isDamaged: boolean;
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function containsAll(container: unknown, content: unknown): boolean {
  if (!isObject(content) || !isObject(container)) {
    return container === content;
  }
  return Object.keys(content).every(field => containsAll(container[field], content[field]));
}

function parseSnapshot<Value>(text: string | undefined, schema: z.ZodType<Value>): Snapshot<Value> {
  if (text === undefined) {
    return {text, value: schema.parse(undefined), isDamaged: false};
  }
  const json = parseJson(text);
  const value = schema.parse(json);
  // The text comparison settles the usual case several times faster than the traversal.
  const isIntact =
    JSON.stringify(value) === text || (json !== undefined && containsAll(value, json));
  return {text, value, isDamaged: !isIntact};
}

function writeBackup(storage: KeyValueStorage, key: string, text: string): void {
  for (let index = 1; ; index++) {
    const backupKey = `${key}.backup.${index}`;
    const existingText = storage.get(backupKey);
    if (existingText === undefined || existingText === text) {
      storage.set(backupKey, text);
      return;
    }
  }
}

export function createStoredRecord<Value>(
  options: StoredRecordOptions<Value>,
): StoredRecord<Value> {
  const {storage, key, schema, onFault, onWrite} = options;
  let snapshot = parseSnapshot(undefined, schema);
  let unwrittenEdits: Edit<Value>[] = [];
  // After a failed read the caller works from defaults, and its next write replaces unseen text.
  let hasReadFailed = false;

  function refreshSnapshot(): void {
    const text = storage.get(key);
    if (text !== snapshot.text) {
      snapshot = parseSnapshot(text, schema);
      if (snapshot.isDamaged) {
        onFault('unreadable');
      }
    }
  }

  function getEditedValue(): Value {
    return unwrittenEdits.reduce((value, edit) => edit(value), snapshot.value);
  }

  function writeEdits(): void {
    try {
      refreshSnapshot();
      if (snapshot.text !== undefined && (snapshot.isDamaged || hasReadFailed)) {
        writeBackup(storage, key, snapshot.text);
      }
      if (storage.get(FORMAT_VERSION_KEY) === undefined) {
        storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      }
      const value = getEditedValue();
      const text = JSON.stringify(value);
      if (text !== snapshot.text) {
        storage.set(key, text);
      }
      snapshot = {text, value, isDamaged: false};
      unwrittenEdits = [];
      hasReadFailed = false;
      onWrite();
    } catch {
      onFault('writeFailed');
    }
  }

  return {
    read() {
      try {
        refreshSnapshot();
      } catch {
        hasReadFailed = true;
        onFault('unreadable');
      }
      return getEditedValue();
    },
    update(edit) {
      unwrittenEdits.push(edit);
      writeEdits();
      return getEditedValue();
    },
    write(value) {
      unwrittenEdits = [() => value];
      writeEdits();
    },
    flush() {
      if (unwrittenEdits.length > 0 || snapshot.isDamaged) {
        writeEdits();
      }
    },
    hasUnwrittenEdits: () => unwrittenEdits.length > 0,
  };
}
