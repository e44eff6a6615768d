#pragma once

#include <atomic>

namespace teyura::dsp {

/// Keeps the largest peak until another thread takes it.
class PeakMeter {
 public:
  /// Render thread. It is the only writer of non-zero values, so no compare-and-swap is needed.
  void recordPeak(float peak) {
    if (peak > peak_.load(std::memory_order_relaxed)) peak_.store(peak, std::memory_order_relaxed);
  }

  float takePeak() { return peak_.exchange(0.0f, std::memory_order_relaxed); }

 private:
  std::atomic<float> peak_ = 0.0f;
};

}  // namespace teyura::dsp
