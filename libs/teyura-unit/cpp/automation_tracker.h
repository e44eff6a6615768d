#pragma once

#include <array>
#include <atomic>
#include <cmath>
#include <limits>
#include <optional>

#include "automation_publisher.h"
#include "parameter_lookup.h"

namespace teyura::unit {

/// The timestamp of something that has not happened.
inline constexpr double kNeverMs = -std::numeric_limits<double>::infinity();

/// Separates a host's own changes from echoes of the values that the unit published to it.
///
/// A recording host may send each published value back, through the tree or as a render event.
/// Neither says where it came from, so an echo is recognised by its value. A host's own change can
/// have such a value too. Echoes end with the latest published value, so a match with an earlier
/// one is only deferred: it counts as a change if nothing follows it.
///
/// Every method is lock-free; only `recordPublished` is limited to one thread at a time.
class AutomationTracker {
 public:
  /// Covers a round trip through the host and two 4096-frame blocks at 22.05 kHz.
  static constexpr double kEchoWindowMs = 500;

  void recordPublished(const AutomationEvent& event, double nowMs);
  void clearPublished();

  /// Records a write from the host and returns true, unless the write may be an echo.
  bool acceptHostWrite(ValidValue write, double rampMs, double nowMs);

  /// Returns the deferred write once no echo can follow it any more.
  std::optional<float> takeDeferredWrite(uint32_t index, double nowMs);

  /// Counts from the end of the host's last step or ramp. Returns infinity if there was none.
  double getAgeMs(uint32_t index, double nowMs) const;

  /// Returns the host's latest value, if it changed the parameter since the previous call.
  std::optional<float> takeChange(uint32_t index);
  void discardChange(uint32_t index) { histories_[index].changedValue = NAN; }

  /// Keeps the published values, since their echoes may still be on the way.
  void clearHostWrites();

 private:
  /// The echo window at the 120 writes a second of the fastest slider drag.
  static constexpr uint32_t kCapacity = 64;

  struct Publication {
    std::atomic<float> value;
    std::atomic<double> timeMs;
  };

  struct History {
    /// A ring buffer that holds the sequence numbers from `start` up to `end`.
    std::array<Publication, kCapacity> publications;
    std::atomic<uint32_t> start = 0;
    std::atomic<uint32_t> end = 0;
    /// The latest kValue event. A host may or may not echo the release that follows it.
    Publication latestValue;
    std::atomic<float> deferredValue = NAN;
    std::atomic<double> changeTimeMs = kNeverMs;
    std::atomic<float> changedValue = NAN;
  };

  bool isRecentlyPublished(ValidValue write, double nowMs) const;

  ParameterArray<History> histories_;
};

}  // namespace teyura::unit
