#pragma once

#include <algorithm>
#include <array>

#include "../core/audio_block.h"

namespace teyura::dsp {

/// One delay a frame, split into whole frames and a fraction.
struct DelayTimes {
  void store(size_t frame, Float4 delayFrames) {
    const Int4 whole = truncateToInt(delayFrames);
    std::memcpy(wholeFrames + frame, &whole, sizeof whole);
    fractions.store(frame, delayFrames - convertToFloat(whole));
  }

  alignas(Int4) int32_t wholeFrames[kSegmentFrames] = {};
  SignalBuffer fractions;
};

/// A stereo delay with six-point Lagrange interpolation (Laakso et al., "Splitting the Unit Delay",
/// 1996). The interpolator's gain never exceeds 1, so it is safe inside a feedback loop.
class DelayLine {
 public:
  /// Four frames are read before they are written, and the newest tap is two frames ahead.
  static constexpr float kMinDelayFrames = 6.0f;

  /// The write position for one frame range. `frame` counts from the start of the range.
  class Cursor {
   public:
    explicit Cursor(float* samples) : samples_(samples) {}

    Stereo4 read(size_t frame, const DelayTimes& delays) const {
      const int32_t* wholeFrames = delays.wholeFrames + frame;
      const Weights weights = computeWeights(delays.fractions.load(frame));
      const float* origin = samples_ + kChannelCount * frame;
      const Float4 first = addHalves(sumTaps<0>(origin, wholeFrames, weights),
                                     sumTaps<1>(origin, wholeFrames, weights));
      const Float4 second = addHalves(sumTaps<2>(origin, wholeFrames, weights),
                                      sumTaps<3>(origin, wholeFrames, weights));
      return {shuffle<0, 2, 4, 6>(first, second), shuffle<1, 3, 5, 7>(first, second)};
    }

    void write(size_t frame, Stereo4 frames) const {
      float* destination = samples_ + kChannelCount * frame;
      storeVector(destination, shuffle<0, 4, 1, 5>(frames.left, frames.right));
      storeVector(destination + kLaneCount, shuffle<2, 6, 3, 7>(frames.left, frames.right));
    }

   private:
    float* samples_;
  };

  /// `maxDelayFrames` is between 64 and 4096.
  explicit DelayLine(float maxDelayFrames)
      : historySize_(kChannelCount * (static_cast<size_t>(maxDelayFrames) / 8 * 8 + 16)),
        usedSize_(std::min(8 * historySize_, kCapacity)) {}

  void reset() {
    std::fill_n(samples_.data(), historySize_, 0.0f);
    writeIndex_ = historySize_;
  }

  /// The buffer is linear, so that no tap wraps. When it is full the history moves to its start.
  Cursor appendFrames(size_t frameCount) {
    if (writeIndex_ + kChannelCount * (frameCount + kLaneCount) > usedSize_) moveHistoryToStart();
    const Cursor cursor(samples_.data() + writeIndex_);
    writeIndex_ += kChannelCount * frameCount;
    return cursor;
  }

 private:
  static constexpr int kChannelCount = 2;
  static constexpr size_t kCapacity = kChannelCount * 8192;

  /// Oldest tap first: 3 frames more than the whole delay, down to 2 frames less.
  using Weights = std::array<Float4, 6>;

  /// Taps at equal distances from the centre share all but one factor.
  static Weights computeWeights(Float4 fraction) {
    const Float4 complement = 1.0f - fraction;
    const Float4 product = fraction * complement;
    const Float4 inner = (product + 2.0f) * (product + 6.0f) * (1.0f / 12.0f);
    const Float4 middle = (product * (-1.0f / 24.0f)) * (product + 6.0f);
    const Float4 outer = (product * (1.0f / 120.0f)) * (product + 2.0f);
    return {outer * (fraction + 2.0f), middle * (fraction + 1.0f),   inner * fraction,
            inner * complement,        middle * (complement + 1.0f), outer * (complement + 2.0f)};
  }

  /// Returns two partial sums of one frame: left, right, left, right.
  template <int Lane>
  static Float4 sumTaps(const float* origin, const int32_t* wholeFrames, const Weights& weights) {
    const float* oldestTap = origin + kChannelCount * (Lane - 3 - ptrdiff_t{wholeFrames[Lane]});
    const auto weighPair = [&](size_t tap) {
      return loadVector(oldestTap + kChannelCount * tap) *
             shuffle<Lane, Lane, Lane + 4, Lane + 4>(weights[tap], weights[tap + 1]);
    };
    return weighPair(0) + weighPair(2) + weighPair(4);
  }

  static Float4 addHalves(Float4 a, Float4 b) {
    return shuffle<0, 1, 6, 7>(a, b) + shuffle<2, 3, 4, 5>(a, b);
  }

  /// Flushing here costs less than on every write, and comes often enough to end a decaying tail.
  void moveHistoryToStart() {
    float* start = samples_.data();
    const float* history = start + writeIndex_ - historySize_;
    for (size_t index = 0, end = historySize_; index < end; index += kLaneCount) {
      storeVector(start + index, flushTiny(loadVector(history + index)));
    }
    writeIndex_ = historySize_;
  }

  size_t historySize_;
  /// Lower sample rates use only the start of the buffer, which then stays in the cache.
  size_t usedSize_;
  size_t writeIndex_ = historySize_;
  /// Interleaved, so that one vector holds two taps of both channels.
  alignas(Float4) std::array<float, kCapacity> samples_{};
};

}  // namespace teyura::dsp
