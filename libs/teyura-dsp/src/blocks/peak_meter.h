#pragma once

#include <algorithm>
#include <utility>

namespace teyura::dsp {

/// Keeps the largest peak until it is taken.
class PeakMeter {
 public:
  void recordPeak(float peak) { peak_ = std::max(peak_, peak); }
  float takePeak() { return std::exchange(peak_, 0.0f); }

 private:
  float peak_ = 0.0f;
};

}  // namespace teyura::dsp
