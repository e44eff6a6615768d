#pragma once

#include <optional>
#include <string>

#include "input_selector.h"

namespace teyura {

/// Decides when the built-in microphone must be muted to prevent acoustic feedback.
class HowlGuard {
 public:
  /// Any change to the input, the output or the reason cancels an override.
  void updateSignalPath(const InputSelection& selection, const AudioHardware& hardware) {
    SignalPath path;
    path.outputPortId = hardware.outputPortId;
    if (selection.isFallback) {
      path.reason = HowlGuardReason::kFallback;
    } else if (selection.liveInput && selection.liveInput->isBuiltIn && hardware.isOutputBuiltIn) {
      path.reason = HowlGuardReason::kSpeaker;
    }
    if (path != path_) isOverridden_ = false;
    path_ = path;
  }

  void overrideMute() { isOverridden_ = true; }

  std::optional<HowlGuardReason> getReason() const {
    return isOverridden_ ? std::nullopt : path_.reason;
  }

 private:
  /// Only the built-in microphone has a reason, so `reason` also tracks the input.
  struct SignalPath {
    std::optional<HowlGuardReason> reason;
    std::string outputPortId;

    bool operator==(const SignalPath&) const = default;
  };

  SignalPath path_;
  bool isOverridden_ = false;
};

}  // namespace teyura
