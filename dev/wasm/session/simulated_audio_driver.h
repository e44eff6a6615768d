#pragma once

#include <algorithm>
#include <optional>
#include <string>
#include <utility>
#include <vector>

#include "audio_driver.h"

namespace teyura {

/// Models the audio session and engine of a phone, for the rig and the native tests.
class SimulatedAudioDriver : public AudioDriver {
 public:
  AudioHardware hardware;
  bool refusesActivation = false;
  bool refusesEngineStart = false;
  /// Absent while the engine is stopped.
  std::optional<GraphConfig> graph;
  bool isInputMuted = false;

  /// As iOS does, routes the input to the last port whenever the list changes.
  void setInputPorts(std::vector<InputPort> ports) {
    if (ports == hardware.inputPorts) return;
    hardware.routedInputPortId = ports.empty() ? "" : ports.back().id;
    hardware.inputPorts = std::move(ports);
  }

  AudioHardware readHardware() override { return hardware; }

  bool activateSession(const SessionConfig& config) override {
    if (refusesActivation) return false;
    hardware.bufferFrames = config.preferredBufferFrames;
    return true;
  }

  void setPreferredInput(const std::string& portId) override {
    if (std::ranges::count(hardware.inputPorts, portId, &InputPort::id) > 0) {
      hardware.routedInputPortId = portId;
    }
  }

  bool startEngine(const GraphConfig& config) override {
    if (refusesEngineStart) return false;
    graph = config;
    return true;
  }

  void stopEngine() override { graph.reset(); }
  bool isEngineRunning() override { return graph.has_value(); }
  void setInputMuted(bool isMuted) override { isInputMuted = isMuted; }
};

}  // namespace teyura
