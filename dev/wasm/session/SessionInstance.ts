type WasmFunction = (...values: number[]) => number;
export type WasmImports = Record<string, (...values: number[]) => void>;

/** A string is passed as a pointer, a boolean as 0 or 1, and null as 0. */
export type WasmArgument = number | boolean | string | null;

/** One instance of session.wasm, with the marshalling that both of its wrappers need. */
export class SessionInstance<ExportName extends string> {
  private readonly functions: Record<ExportName | '_initialize' | 'malloc' | 'free', WasmFunction>;
  private readonly memory: WebAssembly.Memory;
  private readonly pendingEvents: (() => void)[] = [];

  /** An import that `callbacks` leaves out, such as the C library's abort output, throws. */
  constructor(module: WebAssembly.Module, callbacks: WasmImports) {
    const imports: Record<string, WasmImports> = {};
    for (const {module: namespace, name} of WebAssembly.Module.imports(module)) {
      const rejectCall = (): never => {
        throw new Error(`session.wasm called the unbound import ${namespace}.${name}`);
      };
      imports[namespace] = {...imports[namespace], [name]: callbacks[name] ?? rejectCall};
    }
    const {memory, ...functions} = new WebAssembly.Instance(module, imports).exports;
    this.memory = memory as WebAssembly.Memory;
    this.functions = functions as typeof this.functions;
    this.functions._initialize();
  }

  callExport(name: ExportName, ...args: WasmArgument[]): number {
    const pointers: number[] = [];
    const values = args.map(argument => {
      if (typeof argument !== 'string') {
        return Number(argument);
      }
      const pointer = this.allocateString(argument);
      pointers.push(pointer);
      return pointer;
    });
    const result = this.functions[name](...values);
    pointers.forEach(pointer => this.functions.free(pointer));
    return result;
  }

  readString(pointer: number): string {
    const bytes = new Uint8Array(this.memory.buffer, pointer);
    return new TextDecoder().decode(bytes.subarray(0, bytes.indexOf(0)));
  }

  /** The C++ is not reentrant, so its listeners run in `flushEvents`, after it has returned. */
  queueEvent(notifyListener: () => void): void {
    this.pendingEvents.push(notifyListener);
  }

  flushEvents(): void {
    while (this.pendingEvents.length > 0) {
      this.pendingEvents.shift()?.();
    }
  }

  private allocateString(text: string): number {
    const bytes = new TextEncoder().encode(`${text}\0`);
    const pointer = this.functions.malloc(bytes.length);
    new Uint8Array(this.memory.buffer).set(bytes, pointer);
    return pointer;
  }
}
