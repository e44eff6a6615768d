#pragma once

#include <algorithm>
#include <array>

#include "../core/audio_block.h"
#include "lagrange_weights.h"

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

/// A stereo delay with a fractional, time-varying length.
class DelayLine {
 public:
  /// Four frames are read before they are written, and the newest tap is two frames ahead.
  static constexpr float kMinDelayFrames = 6.0f;

  /// The write position for one frame range. `frame` counts from the start of the range.
  class Cursor {
   public:
    Cursor(float* samples, const DelayTimes& delays)
        : samples_(samples),
          delays_(delays),
          weights_(computeLagrangeWeights(delays.fractions.load(0))) {}

    /// Call for each vector of frames in order.
    Stereo4 read(size_t frame) {
      const Float4 first = addHalves(sumTaps<0>(frame), sumTaps<1>(frame));
      const Float4 second = addHalves(sumTaps<2>(frame), sumTaps<3>(frame));
      // Computed one call ahead, so that the taps never wait for them.
      weights_ = computeLagrangeWeights(delays_.fractions.load(frame + kLaneCount));
      return {shuffle<0, 1, 4, 5>(first, second), shuffle<2, 3, 6, 7>(first, second)};
    }

    void write(size_t frame, Stereo4 frames) const {
      float* destination = samples_ + kChannelCount * frame;
      storeVector(destination, shuffle<0, 4, 1, 5>(frames.left, frames.right));
      storeVector(destination + kLaneCount, shuffle<2, 6, 3, 7>(frames.left, frames.right));
    }

   private:
    /// Returns two partial sums of one frame: left, right, left, right.
    template <int Lane>
    Float4 sumTaps(size_t frame) const {
      const ptrdiff_t offsetFrames = Lane - 3 - ptrdiff_t{delays_.wholeFrames[frame + Lane]};
      const float* oldestTap = samples_ + kChannelCount * frame + kChannelCount * offsetFrames;
      const auto weighPair = [&](size_t tap) {
        return loadVector(oldestTap + kChannelCount * tap) *
               shuffle<Lane, Lane, Lane + 4, Lane + 4>(weights_[tap], weights_[tap + 1]);
      };
      return weighPair(0) + weighPair(2) + weighPair(4);
    }

    /// Completes two frames: left, left, right, right.
    static Float4 addHalves(Float4 a, Float4 b) {
      return shuffle<0, 4, 1, 5>(a, b) + shuffle<2, 6, 3, 7>(a, b);
    }

    float* samples_;
    const DelayTimes& delays_;
    LagrangeWeights weights_;
  };

  /// `maxDelayFrames` is between 64 and 4096.
  explicit DelayLine(float maxDelayFrames)
      : historySize_(computeHistorySize(maxDelayFrames)),
        usedSize_(std::min(8 * historySize_, kCapacity)) {}

  void reset() {
    std::fill_n(samples_.data(), historySize_, 0.0f);
    writeIndex_ = historySize_;
  }

  /// The buffer is linear, so that no tap wraps. When it is full the history moves to its start.
  Cursor appendFrames(size_t frameCount, const DelayTimes& delays) {
    if (writeIndex_ + kChannelCount * (frameCount + kLaneCount) > usedSize_) moveHistoryToStart();
    const Cursor cursor(samples_.data() + writeIndex_, delays);
    writeIndex_ += kChannelCount * frameCount;
    return cursor;
  }

 private:
  static constexpr int kChannelCount = 2;
  static constexpr size_t kCapacity = kChannelCount * 8192;

  /// Covers the longest delay and its three older taps, in whole vectors.
  static size_t computeHistorySize(float maxDelayFrames) {
    return kChannelCount * kLaneCount * (static_cast<size_t>(maxDelayFrames) / kLaneCount + 2);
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
