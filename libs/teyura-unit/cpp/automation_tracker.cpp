#include "automation_tracker.h"

#include <algorithm>
#include <cmath>

namespace teyura::unit {
namespace {

/// A fraction of the parameter's range. It allows for a host that stores values in 14 bits.
constexpr float kEchoTolerance = 1e-4f;

bool matchesValue(ValidValue write, float publishedValue) {
  const ParameterInfo& parameter = kParameters[write.index];
  return std::abs(write.value - publishedValue) <= kEchoTolerance * (parameter.max - parameter.min);
}

/// NaN marks an empty `slot`.
std::optional<float> takeValue(std::atomic<float>& slot) {
  const float value = slot.exchange(NAN);
  if (std::isnan(value)) return std::nullopt;
  return value;
}

}  // namespace

void AutomationTracker::recordPublished(const AutomationEvent& event, double nowMs) {
  History& history = histories_[*findParameterIndex(event.address)];
  Publication& publication = history.publications[history.end % kCapacity];
  publication.value = event.value;
  publication.timeMs = nowMs;
  ++history.end;

  if (event.type != AutomationEventType::kValue) return;
  history.latestValue.value = event.value;
  history.latestValue.timeMs = nowMs;
  history.deferredValue = NAN;
}

void AutomationTracker::clearPublished() {
  for (History& history : histories_) history.start = history.end.load();
}

bool AutomationTracker::acceptHostWrite(ValidValue write, double rampMs, double nowMs) {
  History& history = histories_[write.index];
  // A host may ramp an echo over one block, but no longer.
  if (rampMs <= kEchoWindowMs && isRecentlyPublished(write, nowMs)) {
    const Publication& latestEvent = history.publications[(history.end - 1) % kCapacity];
    const bool isLastEcho =
        matchesValue(write, history.latestValue.value) || matchesValue(write, latestEvent.value);
    history.deferredValue = isLastEcho ? NAN : write.value;
    return false;
  }
  history.deferredValue.store(NAN, std::memory_order_release);
  // The host has taken over, so its automation may now pass through values that we published.
  history.start.store(history.end, std::memory_order_release);
  history.changeTimeMs.store(nowMs + rampMs, std::memory_order_release);
  history.changedValue.store(write.value, std::memory_order_release);
  return true;
}

std::optional<float> AutomationTracker::takeDeferredWrite(uint32_t index, double nowMs) {
  History& history = histories_[index];
  if (nowMs - history.latestValue.timeMs <= kEchoWindowMs) return std::nullopt;
  return takeValue(history.deferredValue);
}

double AutomationTracker::getAgeMs(uint32_t index, double nowMs) const {
  return std::max(0.0, nowMs - histories_[index].changeTimeMs);
}

std::optional<float> AutomationTracker::takeChange(uint32_t index) {
  return takeValue(histories_[index].changedValue);
}

void AutomationTracker::clearHostWrites() {
  for (History& history : histories_) {
    history.changeTimeMs = kNeverMs;
    history.changedValue = NAN;
    history.deferredValue = NAN;
  }
}

bool AutomationTracker::isRecentlyPublished(ValidValue write, double nowMs) const {
  const History& history = histories_[write.index];
  const uint32_t start = history.start;
  const uint32_t end = history.end;
  const uint32_t count = std::min(end - start, kCapacity);
  for (uint32_t offset = 1; offset <= count; ++offset) {
    const Publication& publication = history.publications[(end - offset) % kCapacity];
    if (nowMs - publication.timeMs > kEchoWindowMs) return false;
    if (matchesValue(write, publication.value)) return true;
  }
  return false;
}

}  // namespace teyura::unit
