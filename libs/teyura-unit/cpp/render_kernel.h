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

/// Runs the engine on a host's blocks and events.
///
/// The engine exists only while resources are allocated, and only the render thread calls it. Other
/// threads exchange values with it through the atomics here, so they need no lock, and the values
/// outlive each engine.
class RenderKernel {
 public:
  RenderKernel();

  /// A host never runs these three concurrently. `allocate` returns false for an unsupported
  /// format. `render` applies the block's events even when it fails, so that no value is lost.
  bool allocate(const RenderFormat& format);
  void deallocate();
  RenderStatus render(RenderBlock& block, RenderHost& host);

  /// Render thread. Returns 0 without render resources.
  double getDurationMs(uint32_t frameCount) const {
    return engine_ ? 1000.0 * frameCount / format_.sampleRate : 0;
  }

  /// Any thread, lock-free. Writes take effect at the start of the next block.
  void setTarget(ValidValue target, float smoothingMs);
  void setInputMuted(bool isMuted) { isInputMuted_ = isMuted; }
  void requestReset() { isResetPending_ = true; }
  float getTarget(uint32_t index) const { return slots_[index].target.load().value; }
  float getLiveValue(uint32_t index) const { return slots_[index].liveValue; }

  /// Any thread. Returns nothing if no block was rendered since the previous call.
  std::optional<Peaks> takePeaks();

 private:
  struct alignas(8) Target {
    float value;
    float smoothingMs;
  };
  static_assert(std::atomic<Target>::is_always_lock_free);

  struct Slot {
    std::atomic<Target> target;
    std::atomic<bool> isPending;
    std::atomic<float> liveValue;
  };

  RenderStatus prepareBuffers(RenderBlock& block, RenderHost& host);
  bool pullInput(RenderHost& host, uint32_t frameCount);
  void applyPendingWrites();
  void applyEvent(const ParameterEvent& event);
  void processFrames(const RenderBlock& block, uint32_t startFrame, uint32_t endFrame);
  void storeMeters();

  RenderFormat format_{};
  std::unique_ptr<TeyuraDsp, decltype(&teyura_destroy)> engine_{nullptr, teyura_destroy};
  std::array<std::vector<float>, kMaxChannelCount> buffers_;

  ParameterArray<Slot> slots_;
  std::atomic<bool> isInputMuted_ = false;
  std::atomic<bool> isResetPending_ = false;
  std::atomic<bool> hasNewPeaks_ = false;
  std::atomic<float> inputPeak_ = 0;
  std::atomic<float> outputPeak_ = 0;
};

}  // namespace teyura::unit
