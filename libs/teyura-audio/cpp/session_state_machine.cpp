#include "session_state_machine.h"

#include <algorithm>

namespace teyura {
namespace {

constexpr int kFirstRetryDelayMs = 100;
constexpr int kHealthCheckIntervalMs = 2000;

}  // namespace

void SessionStateMachine::start(bool hasMicrophonePermission) {
  isStarted_ = true;
  requestedSession_.allowsRecording = hasMicrophonePermission;
  resumeEngine();
}

void SessionStateMachine::setBufferFrames(int frameCount) {
  if (frameCount == requestedSession_.preferredBufferFrames) return;
  requestedSession_.preferredBufferFrames = frameCount;
  reconcileWithoutBackoff();
}

void SessionStateMachine::setInputSource(const std::string& inputId) {
  if (!inputSelector_.requestInput(inputId)) return;
  requestedSession_.needsUnprocessedInput = inputId != kInstrumentInputId;
  reconcileWithoutBackoff();
}

void SessionStateMachine::setMonitoring(bool isEnabled) {
  isMonitoring_ = isEnabled;
  reconcileEngine();
}

void SessionStateMachine::overrideHowlGuard() {
  howlGuard_.overrideMute();
  reconcileEngine();
}

void SessionStateMachine::setInstrumentLoaded(bool isLoaded) {
  if (isLoaded == isInstrumentLoaded_) return;
  isInstrumentLoaded_ = isLoaded;
  reconcileWithoutBackoff();
}

void SessionStateMachine::handleHardwareChange() {
  if (!isStarted_) return;
  // A rebuild can change the output and the channel counts, but not the set of ports. After a
  // failure nothing rebuilds, so then a new output is an outside cause too.
  const AudioHardware hardware = driver_.readHardware();
  const bool hasNewPorts = !std::ranges::equal(hardware.inputPorts, hardware_.inputPorts, {},
                                               &InputPort::id, &InputPort::id);
  const bool hasNewOutput = hardware.outputPortId != hardware_.outputPortId;
  if (hasNewPorts || (hasNewOutput && state_ == EngineState::kFailed)) {
    resumeEngine();
  } else {
    reconcileEngine();
  }
}

void SessionStateMachine::handleEngineConfigurationChange() {
  driver_.stopEngine();
  handleHardwareChange();
}

void SessionStateMachine::handleInterruptionBegan() {
  if (!isStarted_) return;
  driver_.stopEngine();
  activeSession_.reset();
  state_ = EngineState::kInterrupted;
  publishState();
}

void SessionStateMachine::handleInterruptionEnded() {
  if (state_ == EngineState::kInterrupted) state_ = EngineState::kStarting;
  reconcileWithoutBackoff();
}

void SessionStateMachine::handleForeground() { resumeEngine(); }

void SessionStateMachine::handleMediaServicesReset() {
  activeSession_.reset();
  state_ = EngineState::kStarting;
  reconcileWithoutBackoff();
}

void SessionStateMachine::handleTimeout() {
  if (state_ == EngineState::kRunning) {
    checkRunningEngine();
  } else if (state_ == EngineState::kStarting) {
    attemptStart();
    publishState();
  }
}

// The system can stop the engine or change the route without a notification.
void SessionStateMachine::checkRunningEngine() {
  if (driver_.isEngineRunning()) attemptCount_ = 0;
  driver_.startTimer(kHealthCheckIntervalMs);
  handleHardwareChange();
}

void SessionStateMachine::resumeEngine() {
  // An interruption may never report its end. A refused activation means that it still lasts.
  if (state_ == EngineState::kInterrupted && driver_.activateSession(requestedSession_)) {
    activeSession_ = requestedSession_;
    state_ = EngineState::kStarting;
  }
  reconcileWithoutBackoff();
}

void SessionStateMachine::reconcileWithoutBackoff() {
  attemptCount_ = 0;
  reconcileEngine();
}

void SessionStateMachine::reconcileEngine() {
  if (!isStarted_) return;
  refreshHardware();
  if (state_ != EngineState::kInterrupted && !isEngineUpToDate()) {
    driver_.stopEngine();
    if (attemptCount_ < kImmediateAttemptCount) {
      attemptStart();
    } else {
      scheduleRetry();
    }
  }
  publishState();
}

void SessionStateMachine::attemptStart() {
  ++attemptCount_;
  if (!tryStartEngine()) {
    scheduleRetry();
    return;
  }
  state_ = EngineState::kRunning;
  hasEngineRun_ = true;
  // The system may grant a buffer size only once the hardware runs, and posts no notification.
  hardware_.bufferFrames = driver_.readHardware().bufferFrames;
  driver_.startTimer(kHealthCheckIntervalMs);
}

void SessionStateMachine::scheduleRetry() {
  if (attemptCount_ >= kMaxAttemptCount) {
    state_ = EngineState::kFailed;
    return;
  }
  state_ = EngineState::kStarting;
  driver_.startTimer(kFirstRetryDelayMs << (attemptCount_ - 1));
}

bool SessionStateMachine::tryStartEngine() {
  if (activeSession_ != requestedSession_) {
    activeSession_.reset();
    if (!driver_.activateSession(requestedSession_)) return false;
    activeSession_ = requestedSession_;
  }
  routeInput();
  // Starting on another port than the selected one would bypass the howl guard.
  if (!isInputRouted()) return false;

  driver_.setInputMuted(isInputMuted());
  runningGraph_ = planGraph();
  if (driver_.startEngine(runningGraph_)) return true;
  // The system may have deactivated the session without a notification.
  activeSession_.reset();
  return false;
}

void SessionStateMachine::routeInput() {
  refreshHardware();
  // A port may list its higher channels only while it is routed.
  const std::string requestedPortId = inputSelector_.getRequestedPortId();
  if (selection_.isFallback &&
      std::ranges::count(hardware_.inputPorts, requestedPortId, &InputPort::id) > 0) {
    driver_.setPreferredInput(requestedPortId);
    refreshHardware();
  }
  driver_.setPreferredInput(planGraph().portId);
  // Selecting an input can change the output and the sample rate.
  refreshHardware();
}

void SessionStateMachine::refreshHardware() {
  hardware_ = driver_.readHardware();
  inputs_.clear();
  if (requestedSession_.allowsRecording) inputs_ = listInputs(hardware_.inputPorts);
  selection_ = inputSelector_.selectInput(inputs_);
  howlGuard_.updateSignalPath(selection_, hardware_);
}

GraphConfig SessionStateMachine::planGraph() const {
  GraphConfig graph;
  graph.sampleRate = hardware_.sampleRate;
  if (selection_.liveInput) {
    graph.source = GraphSource::kLiveInput;
    graph.portId = selection_.liveInput->portId;
    graph.channelIndex = selection_.liveInput->channel - 1;
  } else if (selection_.isInstrument && isInstrumentLoaded_) {
    graph.source = GraphSource::kInstrument;
  }
  return graph;
}

bool SessionStateMachine::isInputRouted() const {
  return !selection_.liveInput || selection_.liveInput->portId == hardware_.routedInputPortId;
}

bool SessionStateMachine::isEngineUpToDate() {
  return state_ == EngineState::kRunning && driver_.isEngineRunning() &&
         activeSession_ == requestedSession_ && runningGraph_ == planGraph() && isInputRouted();
}

bool SessionStateMachine::isInputMuted() const {
  return selection_.liveInput && (!isMonitoring_ || howlGuard_.getReason());
}

void SessionStateMachine::publishState() {
  driver_.setInputMuted(isInputMuted());

  AudioRoute route;
  route.engineState = state_;
  route.inputs = inputs_;
  if (selection_.isInstrument) route.activeInputId = kInstrumentInputId;
  if (selection_.liveInput) route.activeInputId = selection_.liveInput->id;
  route.isFallback = selection_.isFallback;
  // With monitoring off an override would unmute nothing, so the guard is not the reason.
  if (isMonitoring_) route.howlGuard = howlGuard_.getReason();
  if (hasEngineRun_) {
    route.sampleRate = hardware_.sampleRate;
    route.bufferFrames = hardware_.bufferFrames;
  }
  if (route == reportedRoute_) return;

  const bool wasInterrupted =
      reportedRoute_ && reportedRoute_->engineState == EngineState::kInterrupted;
  const bool isInterrupted = state_ == EngineState::kInterrupted;
  reportedRoute_ = route;
  if (isInterrupted != wasInterrupted) driver_.reportInterruption(isInterrupted);
  driver_.reportRoute(route);
}

}  // namespace teyura
