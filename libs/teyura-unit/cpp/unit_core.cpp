#include "unit_core.h"

#include <utility>

namespace teyura::unit {

/// Passes on only the events that are the host's own changes to parameters that it can see.
class UnitCore::EchoFilter final : public EventFilter {
 public:
  EchoFilter(UnitCore& core, double nowMs) : core_(core), nowMs_(nowMs) {}

  bool acceptEvent(ValidValue target, double rampMs) override {
    // An offline ramp takes no real time, so it must not hold off tilt after the bounce.
    return isHostParameter(kParameters[target.index]) &&
           core_.acceptHostWrite(target, core_.isOffline_ ? 0 : rampMs, nowMs_);
  }

 private:
  UnitCore& core_;
  double nowMs_;
};

RenderStatus UnitCore::render(RenderBlock& block, RenderHost& host, double nowMs) {
  EchoFilter filter(*this, nowMs);
  const RenderStatus status = kernel_.render(block, host, &filter);
  if (status == RenderStatus::kOk) renderTimeMs_.store(nowMs, std::memory_order_release);
  return status;
}

void UnitCore::setOffline(bool isOffline) {
  isOffline_ = isOffline;
  if (!isOffline) return;
  for (auto& isDriven : isGestureDriven_) isDriven = false;
  // The echo window is in real time, so it would cover many seconds of a bounce.
  tracker_.clearPublished();
}

void UnitCore::setValue(uint64_t address, float value, float smoothingMs) {
  if (const auto write = validateValue(address, value)) kernel_.setTarget(*write, smoothingMs);
}

float UnitCore::getValue(uint64_t address) const {
  const auto index = findParameterIndex(address);
  return index ? kernel_.getTarget(*index) : 0;
}

float UnitCore::getLiveValue(uint64_t address) const {
  const auto index = findParameterIndex(address);
  return index ? kernel_.getLiveValue(*index) : 0;
}

void UnitCore::setHostValue(uint64_t address, float value, double nowMs) {
  if (value == publishingValue_ && address == publishingAddress_) return;
  const auto write = validateHostValue(address, value);
  if (write && acceptHostWrite(*write, 0, nowMs)) kernel_.setTarget(*write, 0);
}

float UnitCore::getHostValue(uint64_t address) const {
  const auto index = findParameterIndex(address);
  if (index && isGestureDriven_[*index]) return publisher_.getPublishedValue(*index);
  return getValue(address);
}

void UnitCore::publishEvent(const AutomationEvent& event,
                            const std::function<void()>& writeToTree) {
  publishingAddress_ = event.address;
  publishingValue_ = event.value;
  writeToTree();
  publishingValue_ = NAN;
}

double UnitCore::getAutomationAgeMs(uint64_t address, double nowMs) const {
  const auto index = findParameterIndex(address);
  return index ? tracker_.getAgeMs(*index, nowMs) : 0;
}

ParameterArray<std::optional<float>> UnitCore::takeHostChanges() {
  ParameterArray<std::optional<float>> changes;
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    changes[index] = tracker_.takeChange(index);
  }
  return changes;
}

void UnitCore::setPanelValue(uint64_t address, float value, float smoothingMs) {
  const auto write = validateHostValue(address, value);
  if (!write) return;
  isGestureDriven_[write->index] = false;
  tracker_.discardChange(write->index);
  kernel_.setTarget(*write, smoothingMs);
  publisher_.publishValue(*write);
  publisher_.release(*write);
}

void UnitCore::setSliderTouched(uint64_t address, bool isTouched) {
  const auto index = findParameterIndex(address);
  if (!index) return;
  publisher_.setSliderTouched(*index, isTouched);
  if (!isGestureDriven_[*index]) publisher_.release(getTarget(*index));
}

void UnitCore::releaseSliders() {
  for (const ParameterInfo& parameter : kParameters) setSliderTouched(parameter.address, false);
}

void UnitCore::setGestureValue(uint64_t address, float value, float smoothingMs,
                               uint32_t restoreCount, double nowMs) {
  const auto write = validateHostValue(address, value);
  if (!write || isOffline_ || restoreCount != restoreCount_) return;
  if (tracker_.getAgeMs(write->index, nowMs) < kInFlightGestureMs) return;

  if (!isGestureDriven_[write->index]) publisher_.beginGesture(getTarget(write->index));
  isGestureDriven_[write->index] = true;
  kernel_.setTarget(*write, smoothingMs);
}

void UnitCore::setPanelJson(std::string json, uint32_t restoreCount) {
  if (restoreCount == restoreCount_) panelJson_ = std::move(json);
}

void UnitCore::updateGestures(double nowMs) {
  // Some hosts stop rendering an idle track.
  const bool isRendering = nowMs - renderTimeMs_ < kRenderTimeoutMs;
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    if (const auto value = tracker_.takeDeferredWrite(index, nowMs)) {
      setHostValue(kParameters[index].address, *value, nowMs);
    }
    if (isGestureDriven_[index]) {
      const float value = isRendering ? kernel_.getLiveValue(index) : kernel_.getTarget(index);
      publisher_.updateGesture({index, value}, nowMs);
    } else {
      publisher_.release(getTarget(index));
    }
  }
}

std::vector<AutomationEvent> UnitCore::takeAutomationEvents(double nowMs) {
  std::vector<AutomationEvent> events = publisher_.takeEvents();
  for (const AutomationEvent& event : events) tracker_.recordPublished(event, nowMs);
  return events;
}

UnitState UnitCore::saveState() const {
  UnitState state{{}, panelJson_};
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    if (isHostParameter(kParameters[index])) state.values[index] = kernel_.getTarget(index);
  }
  return state;
}

bool UnitCore::restoreState(const UnitState& state) {
  ParameterArray<std::optional<ValidValue>> values;
  bool isUsable = !state.panelJson.empty();
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    const float savedValue = state.values[index].value_or(NAN);
    values[index] = validateHostValue(kParameters[index].address, savedValue);
    if (values[index]) isUsable = true;
  }
  if (!isUsable) return false;

  tracker_.clearHostWrites();
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    if (!isHostParameter(kParameters[index])) continue;
    const ValidValue defaultValue{index, kParameters[index].defaultValue};
    isGestureDriven_[index] = false;
    kernel_.setTarget(values[index].value_or(defaultValue), 0);
  }
  panelJson_ = state.panelJson;
  ++restoreCount_;
  return true;
}

bool UnitCore::acceptHostWrite(ValidValue write, double rampMs, double nowMs) {
  if (!tracker_.acceptHostWrite(write, rampMs, nowMs)) return false;
  isGestureDriven_[write.index].store(false, std::memory_order_release);
  return true;
}

}  // namespace teyura::unit
