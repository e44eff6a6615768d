#include "automation_publisher.h"

#include <cmath>
#include <utility>

namespace teyura::unit {
namespace {

/// A fraction of the parameter's travel, which is 0.09° of tilt. Less counts as sensor noise.
constexpr float kMovementThreshold = 0.001f;

float getTravelFraction(const ParameterInfo& parameter, float from, float to) {
  if (parameter.unit == ParameterUnit::kHertz) {
    return std::abs(std::log(to / from)) / std::log(parameter.max / parameter.min);
  }
  return std::abs(to - from) / (parameter.max - parameter.min);
}

}  // namespace

void AutomationPublisher::setSliderTouched(uint32_t index, bool isTouched) {
  lanes_[index].isSliderTouched = isTouched;
}

void AutomationPublisher::publishValue(ValidValue write) {
  Lane& lane = lanes_[write.index];
  // The touch carries the new value. With the old one, a host that returns to its lane after a
  // short drag would be mistaken for an echo.
  if (!lane.isTouchOpen) addEvent(AutomationEventType::kTouch, write);
  lane.isTouchOpen = true;
  addEvent(AutomationEventType::kValue, write);
}

void AutomationPublisher::release(ValidValue current) {
  Lane& lane = lanes_[current.index];
  if (!lane.isTouchOpen || lane.isSliderTouched) return;
  lane.isTouchOpen = false;
  addEvent(AutomationEventType::kRelease, current);
}

void AutomationPublisher::updateGesture(ValidValue live, double nowMs) {
  Lane& lane = lanes_[live.index];
  const float travel = getTravelFraction(kParameters[live.index], lane.publishedValue, live.value);
  if (travel >= kMovementThreshold) {
    lane.moveTimeMs = nowMs;
    publishValue(live);
  } else if (nowMs - lane.moveTimeMs >= kReleaseDelayMs) {
    release(live);
  }
}

std::vector<AutomationEvent> AutomationPublisher::takeEvents() {
  return std::exchange(events_, {});
}

void AutomationPublisher::addEvent(AutomationEventType type, ValidValue write) {
  lanes_[write.index].publishedValue = write.value;
  events_.push_back({type, kParameters[write.index].address, write.value});
}

}  // namespace teyura::unit
