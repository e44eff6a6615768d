#pragma once

#include <optional>
#include <string>
#include <vector>

#include "audio_driver.h"
#include "howl_guard.h"
#include "input_selector.h"

namespace teyura {

/// Keeps the audio session and the engine in line with the settings and the hardware.
///
/// Each event compares the required graph with the running one, and rebuilds only if they differ.
/// The notifications that a rebuild itself causes therefore change nothing. Not thread-safe.
class SessionStateMachine {
 public:
  /// Start attempts beyond this count wait for the retry timer.
  static constexpr int kImmediateAttemptCount = 3;
  static constexpr int kMaxAttemptCount = 6;

  explicit SessionStateMachine(AudioDriver& driver) : driver_(driver) {}

  void start(bool hasMicrophonePermission);
  void setBufferFrames(int frameCount);
  void setInputSource(const std::string& inputId);
  void setMonitoring(bool isEnabled);
  void overrideHowlGuard();
  void setInstrumentLoaded(bool isLoaded);

  /// Always sets the mute, so the platform may mute as a precaution before this call.
  void handleHardwareChange();
  /// The hardware format of the current engine changed, whether or not that has stopped it yet.
  void handleEngineConfigurationChange();
  void handleInterruptionBegan();
  void handleInterruptionEnded();
  void handleForeground();
  /// The driver must already have replaced its invalidated audio objects.
  void handleMediaServicesReset();
  void handleTimeout();

 private:
  void checkRunningEngine();
  void resumeEngine();
  void reconcileWithoutBackoff();
  void reconcileEngine();
  void attemptStart();
  void scheduleRetry();
  bool tryStartEngine();
  void routeInput();
  void refreshHardware();
  GraphConfig planGraph() const;
  bool isInputRouted() const;
  bool isEngineUpToDate();
  bool isInputMuted() const;
  void publishState();

  AudioDriver& driver_;
  InputSelector inputSelector_;
  HowlGuard howlGuard_;

  SessionConfig requestedSession_;
  bool isMonitoring_ = true;
  bool isInstrumentLoaded_ = false;

  AudioHardware hardware_;
  std::vector<AudioInput> inputs_;
  InputSelection selection_;

  bool isStarted_ = false;
  bool hasEngineRun_ = false;
  EngineState state_ = EngineState::kStarting;
  /// Start attempts since the last outside cause or stable run, successful ones included.
  int attemptCount_ = 0;
  std::optional<SessionConfig> activeSession_;
  GraphConfig runningGraph_;
  std::optional<AudioRoute> reportedRoute_;
};

}  // namespace teyura
