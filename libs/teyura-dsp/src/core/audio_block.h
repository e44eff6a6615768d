#pragma once

#include "signal_buffer.h"

namespace teyura::dsp {

/// Four consecutive frames.
struct Stereo4 {
  Float4 left;
  Float4 right;
};

inline Stereo4 operator+(Stereo4 a, Stereo4 b) { return {a.left + b.left, a.right + b.right}; }
inline Stereo4 operator-(Stereo4 a, Stereo4 b) { return {a.left - b.left, a.right - b.right}; }
inline Stereo4 operator*(Stereo4 a, Float4 gain) { return {a.left * gain, a.right * gain}; }
inline Stereo4 lerp(Stereo4 from, Stereo4 to, Float4 amount) { return from + (to - from) * amount; }

/// The magnitude of the louder channel in each frame.
inline Float4 rectify(Stereo4 x) { return maxMagnitude(abs(x.left), abs(x.right)); }

/// Consecutive frames inside one segment.
struct FrameRange {
  /// Calls `visit(frame)` for every fourth frame, counted from the start of the range.
  template <typename Visitor>
  [[gnu::always_inline]] void forEachVector(Visitor visit) const {
    for (size_t frame = 0, end = frameCount; frame < end; frame += kLaneCount) visit(frame);
  }

  /// Calls `visit(frame)` for every fourth tick in the range.
  template <typename Visitor>
  [[gnu::always_inline]] void forEachTickVector(Visitor visit) const {
    for (size_t frame = getFirstTickFrame(); frame < frameCount;
         frame += kLaneCount * kTickFrames) {
      visit(frame);
    }
  }

  /// The first frame of the range that is a tick. May be past the end of the range.
  size_t getFirstTickFrame() const { return (kSegmentFrames - segmentOffset) % kTickFrames; }

  size_t segmentOffset = 0;
  size_t frameCount = 0;
};

/// The stereo audio of a frame range. Mono audio is rendered as two equal channels.
struct AudioBlock : FrameRange {
  Stereo4 load(size_t frame) const { return {left.load(frame), right.load(frame)}; }

  void store(size_t frame, Stereo4 frames) {
    left.store(frame, frames.left);
    right.store(frame, frames.right);
  }

  /// Recursive filters run one frame at a time, with the two channels in lanes 0 and 1.
  Float4 loadFrame(size_t frame) const { return Float4{left.values[frame], right.values[frame]}; }

  void storeFrame(size_t frame, Float4 channels) {
    left.values[frame] = channels[0];
    right.values[frame] = channels[1];
  }

  /// Multiplies every four frames by `computeGain(frame)`.
  template <typename GainFunction>
  [[gnu::always_inline]] void applyGain(GainFunction computeGain) {
    forEachVector([&](size_t frame) { store(frame, load(frame) * computeGain(frame)); });
  }

  SignalBuffer left;
  SignalBuffer right;
};

}  // namespace teyura::dsp
