#pragma once

#include <teyura/teyura.h>

#include <atomic>
#include <memory>
#include <optional>
#include <vector>

#include "parameter_lookup.h"
#include "render_host.h"

namespace teyura::unit {

/// Linear magnitudes.
struct Peaks {
  float input;
  float output;
};

/// Decides on the render thread whether a host's valid event takes effect.
class EventFilter {
 public:
  virtual bool acceptEvent(ValidValue target, double rampMs) = 0;

 protected:
  ~EventFilter() = default;
};

/// Runs the engine on a host's blocks and events.
///
/// The engine exists only while resources are allocated, and only the render thread calls it. Other
/// threads exchange values with it through the atomics here, so they need no lock, and the values
/// outlive each engine.
class RenderKernel {
 public:
  /// The meters are read at only 60 Hz, so short blocks need not all store them.
  static constexpr double kMeterIntervalMs = 5;

  RenderKernel();

  /// A host never runs these three concurrently. `allocate` returns false for an unsupported
  /// format. `render` applies the block's events even when it fails, so that no value is lost.
  /// Without a `filter` it applies every valid event.
  bool allocate(const RenderFormat& format);
  void deallocate();
  RenderStatus render(RenderBlock& block, RenderHost& host, EventFilter* filter = nullptr);

  /// Any thread, lock-free. Writes take effect at the start of the next block.
  void setTarget(ValidValue target, float smoothingMs);
  void setInputMuted(bool isMuted);
  void requestReset() { pendingMask_ |= kResetBit; }
  float getTarget(uint32_t index) const { return targets_[index].load().value; }

  /// Any thread. These meters are stored after a block, at most once in each kMeterIntervalMs of
  /// audio. `takePeaks` returns nothing if they were not stored since its previous call.
  float getLiveValue(uint32_t index) const { return liveValues_[index]; }
  std::optional<Peaks> takePeaks();

 private:
  struct alignas(8) Target {
    float value;
    float smoothingMs;
  };
  static_assert(std::atomic<Target>::is_always_lock_free);

  /// `pendingMask_` has one bit for each parameter index, and then these two.
  static constexpr uint32_t kInputMuteBit = 1u << kParameterCount;
  static constexpr uint32_t kResetBit = 1u << (kParameterCount + 1);
  static constexpr uint32_t kParameterBits = kInputMuteBit - 1;

  RenderStatus prepareBuffers(RenderBlock& block, RenderHost& host);
  bool pullInput(RenderHost& host, uint32_t frameCount);
  void applyPendingWrites();
  std::optional<ValidValue> filterEvent(const ParameterEvent& event, EventFilter* filter) const;
  void startRamp(ValidValue target, uint32_t rampFrameCount);
  void processFrames(const RenderBlock& block, uint32_t startFrame, uint32_t endFrame);
  void storeMeters();

  RenderFormat format_{};
  std::unique_ptr<TeyuraDsp, decltype(&teyura_destroy)> engine_{nullptr, teyura_destroy};
  std::array<std::vector<float>, kMaxChannelCount> buffers_;
  /// The current block's input, in `buffers_` or in the host's memory.
  ChannelPointers inputs_{};
  /// 0 without render resources.
  double msPerFrame_ = 0;
  uint32_t meterIntervalFrames_ = 0;
  uint32_t unmeteredFrameCount_ = 0;
  /// One bit for each index at which `liveValues_` has not reached the target.
  uint32_t movingMask_ = 0;

  ParameterArray<std::atomic<Target>> targets_;
  std::atomic<bool> isInputMuted_ = false;
  std::atomic<uint32_t> pendingMask_ = 0;

  ParameterArray<std::atomic<float>> liveValues_;
  std::atomic<bool> hasNewPeaks_ = false;
  std::atomic<float> inputPeak_ = 0;
  std::atomic<float> outputPeak_ = 0;
};

}  // namespace teyura::unit
