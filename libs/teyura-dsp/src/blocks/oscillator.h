#pragma once

#include "../control/curve.h"
#include "../core/audio_block.h"

namespace teyura::dsp {

/// A triangle wave in [-1, 1] that starts at 0, rising. Its 32-bit integer phase wraps exactly, so
/// it stays continuous and does not drift however the frequency moves.
class Oscillator {
 public:
  explicit Oscillator(double sampleRate)
      : phaseStepPerHz_(static_cast<float>(0x1p32 / sampleRate)) {}

  void reset() { phase_ = kQuarterCycle; }

  const SignalBuffer& renderTriangle(const FrameRange& range, const Curve& frequencyHz) {
    const Curve phaseStep = frequencyHz * phaseStepPerHz_;
    Uint4 nextPhases = Uint4{} + phase_;
    range.forEachVector([&](size_t frame) {
      const Uint4 steps = Uint4(truncateToInt(min(phaseStep.load(frame), broadcast(kMaxStep))));
      nextPhases = shuffle<3, 3, 3, 3>(nextPhases) + computePrefixSums(steps);
      const Float4 sawtooth = convertToFloat(Int4(nextPhases - steps)) / float{kQuarterCycle};
      triangle_.store(frame, abs(sawtooth) - 1.0f);
    });
    phase_ = nextPhases[(range.frameCount - 1) % kLaneCount];
    return triangle_;
  }

 private:
  static constexpr uint32_t kQuarterCycle = 1u << 30;
  /// Just under the Nyquist frequency, where the step would overflow a signed integer.
  static constexpr float kMaxStep = 0x1.fffffep30f;

  static Uint4 computePrefixSums(Uint4 values) {
    values += shuffle<4, 0, 1, 2>(values);
    return values + shuffle<4, 4, 0, 1>(values);
  }

  float phaseStepPerHz_;
  uint32_t phase_ = kQuarterCycle;
  SignalBuffer triangle_;
};

}  // namespace teyura::dsp
