#include <utility>
#include <vector>

#include "midi_router.h"
#include "wasm_linkage.h"

void WASM_IMPORT(midi, onInstrumentMessage)(int status, int data1, int data2, int byteCount);
void WASM_IMPORT(midi, onControlChange)(const char* sourceId, int channel, int cc, int value);
void WASM_IMPORT(midi, onActivity)();

namespace {

using teyura::MidiMessage;

class RigMidiSink : public teyura::MidiSink {
  void sendToInstrument(const MidiMessage& message) override {
    onInstrumentMessage(message.getStatusByte(), message.data1, message.data2,
                        message.getByteCount());
  }
  void reportControlChange(const std::string& sourceId, const MidiMessage& message) override {
    onControlChange(sourceId.c_str(), message.channel, message.data1, message.data2);
  }
  void reportActivity() override { onActivity(); }
};

// Each TypeScript wrapper has its own WebAssembly instance, and so its own copy of these.
RigMidiSink sink;
teyura::MidiRouter router(sink);
std::vector<teyura::LearnedController> stagedControllers;

}  // namespace

void WASM_EXPORT(setSourceEnabled)(const char* sourceId, bool isEnabled) {
  router.setSourceEnabled(sourceId, isEnabled);
}

/// A `channel` of 0 is omni.
void WASM_EXPORT(setInstrumentChannel)(int channel) {
  router.setInstrumentChannel(channel == 0 ? std::nullopt : std::optional(channel));
}

/// A null `sourceId` matches any source.
void WASM_EXPORT(stageLearnedController)(const char* sourceId, int channel, int cc) {
  stagedControllers.push_back(
      {sourceId ? std::optional<std::string>(sourceId) : std::nullopt, channel, cc});
}

void WASM_EXPORT(commitLearnedControllers)() {
  router.setLearnedControllers(std::exchange(stagedControllers, {}));
}

void WASM_EXPORT(setInstrumentRunning)(bool isRunning) { router.setInstrumentRunning(isRunning); }

void WASM_EXPORT(disconnectSource)(const char* sourceId) {
  router.handleSourceDisconnected(sourceId);
}

void WASM_EXPORT(receiveWord)(const char* sourceId, uint32_t word, double timeMs) {
  router.handleWords(sourceId, {&word, 1}, timeMs);
}
