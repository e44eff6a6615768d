#include "automation_tracker.h"

#include <algorithm>
#include <cmath>

namespace teyura::unit {
namespace {

/// A fraction of the parameter's range. It allows for a host that stores values in 14 bits.
constexpr float kEchoTolerance = 1e-4f;

}  // namespace

void AutomationTracker::recordPublished(ValidValue published, double nowMs) {
  History& history = histories_[published.index];
  Publication& publication = history.publications[history.end % kCapacity];
  publication.value = published.value;
  publication.timeMs = nowMs;
  ++history.end;
}

bool AutomationTracker::acceptHostWrite(ValidValue write, double rampMs, double nowMs) {
  if (isEcho(write, nowMs)) return false;
  History& history = histories_[write.index];
  // The host has taken over, so its automation may now pass through values that we published.
  history.start.store(history.end, std::memory_order_release);
  history.changeTimeMs.store(nowMs + rampMs, std::memory_order_release);
  history.changedValue.store(write.value, std::memory_order_release);
  return true;
}

double AutomationTracker::getAgeMs(uint32_t index, double nowMs) const {
  return std::max(0.0, nowMs - histories_[index].changeTimeMs);
}

std::optional<float> AutomationTracker::takeChange(uint32_t index) {
  const float value = histories_[index].changedValue.exchange(NAN);
  if (std::isnan(value)) return std::nullopt;
  return value;
}

void AutomationTracker::clearHostWrites() {
  for (History& history : histories_) {
    history.changeTimeMs = kNeverMs;
    history.changedValue = NAN;
  }
}

bool AutomationTracker::isEcho(ValidValue write, double nowMs) const {
  const ParameterInfo& parameter = kParameters[write.index];
  const float tolerance = kEchoTolerance * (parameter.max - parameter.min);
  const History& history = histories_[write.index];
  const uint32_t start = history.start;
  const uint32_t end = history.end;
  const uint32_t count = std::min(end - start, kCapacity);
  for (uint32_t offset = 1; offset <= count; ++offset) {
    const Publication& publication = history.publications[(end - offset) % kCapacity];
    if (nowMs - publication.timeMs > kEchoWindowMs) return false;
    if (std::abs(write.value - publication.value) <= tolerance) return true;
  }
  return false;
}

}  // namespace teyura::unit
