#pragma once

#include <string>
#include <vector>

#include "audio_route.h"

namespace teyura {

struct InputPort {
  /// Stable across reconnections.
  std::string id;
  std::string name;
  bool isBuiltIn = false;
  int channelCount = 1;

  bool operator==(const InputPort&) const = default;
};

struct AudioHardware {
  std::vector<InputPort> inputPorts;
  /// The port that the system records from, which may differ from the preferred one.
  std::string routedInputPortId;
  std::string outputPortId;
  bool isOutputBuiltIn = false;
  int sampleRate = 0;
  int bufferFrames = 0;
};

struct SessionConfig {
  bool allowsRecording = false;
  int preferredBufferFrames = 256;
  /// The system's mode for unprocessed input also lowers the output level.
  bool needsUnprocessedInput = true;

  bool operator==(const SessionConfig&) const = default;
};

enum class GraphSource { kSilence, kLiveInput, kInstrument };

/// Everything that a running graph cannot change without a rebuild.
struct GraphConfig {
  GraphSource source = GraphSource::kSilence;
  /// Empty unless `source` is kLiveInput.
  std::string portId;
  int channelIndex = 0;
  int sampleRate = 0;

  bool operator==(const GraphConfig&) const = default;
};

/// The platform's side of SessionStateMachine. No method may call back into the state machine.
class AudioDriver {
 public:
  virtual ~AudioDriver() = default;

  virtual AudioHardware readHardware() = 0;
  /// Called only while the engine is stopped. Returns false on failure.
  virtual bool activateSession(const SessionConfig& config) = 0;
  /// An empty `portId` leaves the choice to the system.
  virtual void setPreferredInput(const std::string& portId) = 0;

  /// Builds the graph and starts it. Returns false, with the engine stopped, on failure.
  virtual bool startEngine(const GraphConfig& config) = 0;
  virtual void stopEngine() = 0;
  /// The system may stop the engine without a call to stopEngine.
  virtual bool isEngineRunning() = 0;
  virtual void setInputMuted(bool isMuted) = 0;

  /// Replaces any pending timer with one that calls SessionStateMachine::handleTimeout.
  virtual void startTimer(int delayMs) = 0;
  virtual void reportRoute(const AudioRoute& route) = 0;
  virtual void reportInterruption(bool isInterrupted) = 0;
};

}  // namespace teyura
