#pragma once

// Strings cross the boundary as null-terminated UTF-8, valid for the duration of the call.
#define WASM_EXPORT(name) __attribute__((export_name(#name))) name
#define WASM_IMPORT(module, name) __attribute__((import_module(#module), import_name(#name))) name
