// One UnitCore for each WebAssembly instance. Like the Audio Unit, this file only moves data.

#include <deque>

#include "../session/wasm_linkage.h"
#include "unit_core.h"

using namespace teyura::unit;

namespace {

using ChannelBuffers = std::array<std::vector<float>, kMaxChannelCount>;

/// Renders in place in `buffers`, which JavaScript fills and reads.
struct WorkletHost final : RenderHost {
  bool pullInput(ChannelPointers& inputs, uint32_t, uint32_t) override {
    inputs = getChannels();
    return true;
  }

  std::optional<ParameterEvent> takeEvent() override {
    if (events.empty()) return std::nullopt;
    const ParameterEvent event = events.front();
    events.pop_front();
    return event;
  }

  ChannelPointers getChannels() { return {buffers[0].data(), buffers[1].data()}; }

  ChannelBuffers buffers;
  std::deque<ParameterEvent> events;
};

UnitCore core;
WorkletHost host;
/// The argument of the next restoreState or setPanelJson, which JavaScript fills field by field.
UnitState stagedState;

}  // namespace

extern "C" {

// Results that are more than one number go through these, before the export returns.
void WASM_IMPORT(results, addValue)(uint32_t address, float value);
void WASM_IMPORT(results, addAutomationEvent)(AutomationEventType type, uint32_t address,
                                              float value);
void WASM_IMPORT(results, setPeaks)(float input, float output);
void WASM_IMPORT(results, setPanelBytes)(const char* bytes, uint32_t byteCount);

static void addValues(const ParameterArray<std::optional<float>>& values) {
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    if (values[index]) addValue(teyura::kParameters[index].address, *values[index]);
  }
}

bool WASM_EXPORT(allocate)(double sampleRate, uint32_t inputCount, uint32_t outputCount,
                           uint32_t maxFrameCount) {
  for (auto& buffer : host.buffers) buffer.resize(maxFrameCount);
  return core.allocate({sampleRate, {inputCount, outputCount}, maxFrameCount});
}

float* WASM_EXPORT(getChannelPointer)(uint32_t channel) { return host.buffers.at(channel).data(); }

void WASM_EXPORT(scheduleEvent)(double frameOffset, uint32_t address, float value,
                                uint32_t rampFrameCount) {
  host.events.push_back({frameOffset, address, value, rampFrameCount});
}

RenderStatus WASM_EXPORT(render)(uint32_t frameCount, uint32_t outputCount, double nowMs) {
  RenderBlock block{0, frameCount, outputCount, host.getChannels()};
  return core.render(block, host, nowMs);
}

void WASM_EXPORT(reset)() { core.requestReset(); }

void WASM_EXPORT(setOffline)(bool isOffline) { core.setOffline(isOffline); }

void WASM_EXPORT(setHostBypass)(bool isBypassed) {
  core.setValue(teyura::address::kHostBypass, isBypassed ? 1 : 0, 0);
}

void WASM_EXPORT(setHostValue)(uint32_t address, float value, double nowMs) {
  core.setHostValue(address, value, nowMs);
}

float WASM_EXPORT(getHostValue)(uint32_t address) { return core.getHostValue(address); }

float WASM_EXPORT(getLiveValue)(uint32_t address) { return core.getLiveValue(address); }

double WASM_EXPORT(getAutomationAgeMs)(uint32_t address, double nowMs) {
  return core.getAutomationAgeMs(address, nowMs);
}

void WASM_EXPORT(takeHostChanges)() { addValues(core.takeHostChanges()); }

void WASM_EXPORT(takePeaks)() {
  if (const auto peaks = core.takePeaks()) setPeaks(peaks->input, peaks->output);
}

void WASM_EXPORT(setPanelValue)(uint32_t address, float value, float smoothingMs) {
  core.setPanelValue(address, value, smoothingMs);
}

void WASM_EXPORT(setSliderTouched)(uint32_t address, bool isTouched) {
  core.setSliderTouched(address, isTouched);
}

void WASM_EXPORT(releaseSliders)() { core.releaseSliders(); }

void WASM_EXPORT(setGestureValue)(uint32_t address, float value, float smoothingMs,
                                  uint32_t restoreCount, double nowMs) {
  core.setGestureValue(address, value, smoothingMs, restoreCount, nowMs);
}

void WASM_EXPORT(takeAutomationEvents)(double nowMs) {
  core.updateGestures(nowMs);
  for (const AutomationEvent& event : core.takeAutomationEvents(nowMs)) {
    addAutomationEvent(event.type, event.address, event.value);
  }
}

char* WASM_EXPORT(stagePanelBytes)(uint32_t byteCount) {
  stagedState.panelJson.resize(byteCount);
  return stagedState.panelJson.data();
}

void WASM_EXPORT(stageValue)(uint32_t address, float value) {
  if (const auto index = teyura::findParameterIndex(address)) stagedState.values[*index] = value;
}

void WASM_EXPORT(setPanelJson)(uint32_t restoreCount) {
  core.setPanelJson(stagedState.panelJson, restoreCount);
}

void WASM_EXPORT(restoreState)() { core.restoreState(stagedState); }

void WASM_EXPORT(saveState)() {
  const UnitState state = core.saveState();
  addValues(state.values);
  setPanelBytes(state.panelJson.data(), state.panelJson.size());
}

uint32_t WASM_EXPORT(getRestoreCount)() { return core.getRestoreCount(); }

int WASM_EXPORT(getStateFormatVersion)() { return kStateFormatVersion; }

}  // extern "C"
