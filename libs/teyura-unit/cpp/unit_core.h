#pragma once

#include <atomic>
#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "automation_publisher.h"
#include "automation_tracker.h"
#include "render_kernel.h"

namespace teyura::unit {

/// Saved, but not checked on loading: a later version may add fields and never redefines one.
inline constexpr int kStateFormatVersion = 1;

struct UnitState {
  /// Empty where hosts don't see the parameter, or its saved value is missing or not a number.
  ParameterArray<std::optional<float>> values;
  /// Opaque to the unit. Empty until the panel stores something.
  std::string panelJson;
};

/// Everything that the Audio Unit decides, without Apple's types. Each `nowMs` is from one
/// monotonic clock. A write with an unknown address or a NaN value is ignored, and a read of an
/// unknown address returns 0.
///
/// The methods down to `takeHostChanges` are lock-free, with RenderKernel's thread rules. The
/// caller serialises those after it, and never calls them on the render thread.
class UnitCore {
 public:
  /// The panel gives automation priority over tilt, but learns of it late. Gesture writes that were
  /// already in flight are dropped for this long.
  static constexpr double kInFlightGestureMs = 250;
  /// Longer than any block. After it, the engine's smoothed values count as stale.
  static constexpr double kRenderTimeoutMs = 250;

  bool allocate(const RenderFormat& format) { return kernel_.allocate(format); }
  void deallocate() { kernel_.deallocate(); }
  RenderStatus render(RenderBlock& block, RenderHost& host, double nowMs);

  void requestReset() { kernel_.requestReset(); }
  void setInputMuted(bool isMuted) { kernel_.setInputMuted(isMuted); }
  void setOffline(bool isOffline);

  /// A write to any address, which is neither published nor counted as automation.
  void setValue(uint64_t address, float value, float smoothingMs);
  /// The value that the parameter has, or is moving to.
  float getValue(uint64_t address) const;
  float getLiveValue(uint64_t address) const;
  std::optional<Peaks> takePeaks() { return kernel_.takePeaks(); }

  /// The parameter tree's observer and provider. Under tilt, a host reads the published value.
  void setHostValue(uint64_t address, float value, double nowMs);
  float getHostValue(uint64_t address) const;
  /// Calls `writeToTree`, during which the tree reports `event` back to `setHostValue`. That report
  /// is ignored, so that it cannot overwrite automation that has arrived since the event was taken.
  void publishEvent(const AutomationEvent& event, const std::function<void()>& writeToTree);
  /// Returns infinity if the host has not changed the parameter since the last restore.
  double getAutomationAgeMs(uint64_t address, double nowMs) const;
  /// The latest value of each parameter that the host changed since the previous call.
  ParameterArray<std::optional<float>> takeHostChanges();

  void setPanelValue(uint64_t address, float value, float smoothingMs);
  void setSliderTouched(uint64_t address, bool isTouched);
  /// For a panel that closes in the middle of a drag.
  void releaseSliders();

  /// `restoreCount` is the last that the panel has seen. A write that was based on replaced state
  /// is dropped, so that it cannot overwrite what the host has just restored.
  void setGestureValue(uint64_t address, float value, float smoothingMs, uint32_t restoreCount,
                       double nowMs);
  void setPanelJson(std::string json, uint32_t restoreCount);

  /// Applies the host's deferred writes, and publishes the smoothed values of tilt. Call it about
  /// 60 times a second.
  void updateGestures(double nowMs);
  /// The caller passes each to `publishEvent` at once, in order.
  std::vector<AutomationEvent> takeAutomationEvents(double nowMs);

  UnitState saveState() const;
  /// A missing or NaN value takes its default. Returns false, and changes nothing, if `state` has
  /// nothing usable.
  bool restoreState(const UnitState& state);
  uint32_t getRestoreCount() const { return restoreCount_; }

 private:
  class EchoFilter;

  bool acceptHostWrite(ValidValue write, double rampMs, double nowMs);
  ValidValue getTarget(uint32_t index) const { return {index, kernel_.getTarget(index)}; }

  RenderKernel kernel_;
  AutomationTracker tracker_;
  /// True while the parameter's latest write came from tilt.
  ParameterArray<std::atomic<bool>> isGestureDriven_{};
  /// The event that `publishEvent` is writing. The value is NaN outside that call.
  std::atomic<uint32_t> publishingAddress_ = 0;
  std::atomic<float> publishingValue_ = NAN;
  std::atomic<bool> isOffline_ = false;
  std::atomic<double> renderTimeMs_ = kNeverMs;

  AutomationPublisher publisher_;
  std::string panelJson_;
  uint32_t restoreCount_ = 0;
};

}  // namespace teyura::unit
