#include <utility>
#include <vector>

#include "session_state_machine.h"
#include "simulated_audio_driver.h"
#include "wasm_linkage.h"

void WASM_IMPORT(session, onTimerStart)(int delayMs);
void WASM_IMPORT(session, onRouteChange)(const char* routeJson);
void WASM_IMPORT(session, onInterruption)(bool isInterrupted);

namespace {

class RigAudioDriver : public teyura::SimulatedAudioDriver {
  void startTimer(int delayMs) override { onTimerStart(delayMs); }
  void reportInterruption(bool isInterrupted) override { onInterruption(isInterrupted); }
  void reportRoute(const teyura::AudioRoute& route) override {
    onRouteChange(serializeRoute(route).c_str());
  }
};

// Each TypeScript wrapper has its own WebAssembly instance, and so its own copy of these.
RigAudioDriver driver;
teyura::SessionStateMachine machine(driver);
std::vector<teyura::InputPort> stagedPorts;

}  // namespace

void WASM_EXPORT(stageInputPort)(const char* id, const char* name, bool isBuiltIn,
                                 int channelCount) {
  stagedPorts.push_back({id, name, isBuiltIn, channelCount});
}

void WASM_EXPORT(commitHardware)(const char* outputPortId, bool isOutputBuiltIn, int sampleRate) {
  driver.setInputPorts(std::exchange(stagedPorts, {}));
  driver.hardware.outputPortId = outputPortId;
  driver.hardware.isOutputBuiltIn = isOutputBuiltIn;
  driver.hardware.sampleRate = sampleRate;
  machine.handleHardwareChange();
}

void WASM_EXPORT(start)(bool hasMicrophonePermission) { machine.start(hasMicrophonePermission); }
void WASM_EXPORT(setBufferFrames)(int frameCount) { machine.setBufferFrames(frameCount); }
void WASM_EXPORT(setInputSource)(const char* inputId) { machine.setInputSource(inputId); }
void WASM_EXPORT(setMonitoring)(bool isEnabled) { machine.setMonitoring(isEnabled); }
void WASM_EXPORT(overrideHowlGuard)() { machine.overrideHowlGuard(); }
void WASM_EXPORT(setInstrumentLoaded)(bool isLoaded) { machine.setInstrumentLoaded(isLoaded); }
void WASM_EXPORT(setStartRefused)(bool isRefused) { driver.refusesEngineStart = isRefused; }
void WASM_EXPORT(enterForeground)() { machine.handleForeground(); }
void WASM_EXPORT(resetMediaServices)() { machine.handleMediaServicesReset(); }
void WASM_EXPORT(handleTimeout)() { machine.handleTimeout(); }

void WASM_EXPORT(beginInterruption)() {
  driver.refusesActivation = true;
  machine.handleInterruptionBegan();
}

void WASM_EXPORT(endInterruption)(bool isReported) {
  driver.refusesActivation = false;
  if (isReported) machine.handleInterruptionEnded();
}

bool WASM_EXPORT(isEngineRunning)() { return driver.isEngineRunning(); }
bool WASM_EXPORT(isInputMuted)() { return driver.isInputMuted; }

// These three require a running engine.
teyura::GraphSource WASM_EXPORT(getGraphSource)() { return driver.graph->source; }
const char* WASM_EXPORT(getGraphPortId)() { return driver.graph->portId.c_str(); }
int WASM_EXPORT(getGraphChannelIndex)() { return driver.graph->channelIndex; }
