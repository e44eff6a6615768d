#pragma once

#include <atomic>
#include <vector>

#include "parameter_lookup.h"

namespace teyura::unit {

enum class AutomationEventType : uint32_t { kTouch, kValue, kRelease };

/// A write to the parameter tree, for the host to record.
struct AutomationEvent {
  AutomationEventType type;
  uint32_t address;
  float value;

  bool operator==(const AutomationEvent&) const = default;
};

/// Turns panel and tilt moves into events, with every value between a touch and a release. A host
/// in Touch mode records only inside that pair, and overwrites its lane there. Only
/// `getPublishedValue` is thread-safe.
class AutomationPublisher {
 public:
  /// Tilt releases after this long without movement. Otherwise a device that lies on a table would
  /// overwrite the take that is being replayed.
  static constexpr double kReleaseDelayMs = 500;

  /// While a slider is touched, `release` leaves its touch open.
  void setSliderTouched(uint32_t index, bool isTouched);

  /// Opens a touch if none is open.
  void publishValue(ValidValue write);
  void release(ValidValue current);

  /// `current` is the value that the host holds, from which movement is measured.
  void beginGesture(ValidValue current) { lanes_[current.index].publishedValue = current.value; }
  void updateGesture(ValidValue live, double nowMs);

  float getPublishedValue(uint32_t index) const { return lanes_[index].publishedValue; }

  std::vector<AutomationEvent> takeEvents();

 private:
  struct Lane {
    bool isSliderTouched = false;
    bool isTouchOpen = false;
    double moveTimeMs = 0;
    std::atomic<float> publishedValue = 0;
  };

  void addEvent(AutomationEventType type, ValidValue write);

  ParameterArray<Lane> lanes_;
  std::vector<AutomationEvent> events_;
};

}  // namespace teyura::unit
