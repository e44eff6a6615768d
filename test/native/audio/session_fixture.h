#pragma once

#include <functional>
#include <optional>
#include <string>
#include <utility>
#include <vector>

#include "../../../dev/wasm/session/simulated_audio_driver.h"
#include "session_state_machine.h"

namespace teyura {

inline const InputPort kMicrophone{"mic", "Microphone", true, 1};
inline const InputPort kInterface{"usb", "Interface", false, 2};
inline const InputPort kHeadset{"headset", "Headset", false, 1};

struct RecordingAudioDriver : SimulatedAudioDriver {
  std::vector<SessionConfig> activations;
  std::vector<AudioRoute> routes;
  std::vector<bool> interruptions;
  std::optional<int> timerDelayMs;
  int startCount = 0;
  bool wasMutedAtStart = false;
  std::function<void()> afterInputSelection = [] {};
  std::function<void()> duringEngineStart = [] {};

  bool activateSession(const SessionConfig& config) override {
    activations.push_back(config);
    return SimulatedAudioDriver::activateSession(config);
  }
  void setPreferredInput(const std::string& portId) override {
    SimulatedAudioDriver::setPreferredInput(portId);
    afterInputSelection();
  }
  bool startEngine(const GraphConfig& config) override {
    ++startCount;
    wasMutedAtStart = isInputMuted;
    duringEngineStart();
    return SimulatedAudioDriver::startEngine(config);
  }
  void startTimer(int delayMs) override { timerDelayMs = delayMs; }
  void reportRoute(const AudioRoute& route) override { routes.push_back(route); }
  void reportInterruption(bool isInterrupted) override { interruptions.push_back(isInterrupted); }
};

/// A phone with nothing plugged in, before `start`.
struct SessionFixture {
  RecordingAudioDriver driver;
  SessionStateMachine machine{driver};

  SessionFixture() {
    driver.hardware.sampleRate = 48000;
    unplugInterface();
  }

  const AudioRoute& getRoute() const { return driver.routes.at(driver.routes.size() - 1); }
  const GraphConfig& getGraph() const { return driver.graph.value(); }

  void setHardware(std::vector<InputPort> ports, const std::string& outputPortId) {
    driver.setInputPorts(std::move(ports));
    driver.hardware.outputPortId = outputPortId;
    driver.hardware.isOutputBuiltIn = outputPortId == "speaker";
    machine.handleHardwareChange();
  }
  void plugInterface() { setHardware({kMicrophone, kInterface}, "usb"); }
  void unplugInterface() { setHardware({kMicrophone}, "speaker"); }
  void setOutput(const std::string& portId) { setHardware(driver.hardware.inputPorts, portId); }

  /// Fires the pending timer and returns its delay.
  int fireTimer() {
    const int delayMs = std::exchange(driver.timerDelayMs, std::nullopt).value();
    machine.handleTimeout();
    return delayMs;
  }
};

/// A running engine on the first channel of an interface.
struct InterfaceFixture : SessionFixture {
  InterfaceFixture() {
    plugInterface();
    machine.start(true);
  }
};

}  // namespace teyura
