#pragma once

#include "../control/curve.h"
#include "../core/audio_block.h"

namespace teyura::dsp {

/// A triangle wave in [-1, 1] that starts at 0, rising. Its 32-bit integer phase wraps exactly, so
/// it stays continuous and does not drift however the frequency moves.
///
/// The phase is the integral of the frequency curve: an exact integer step for the curve's constant
/// part, plus the tabulated sum of the rest.
class Oscillator {
 public:
  explicit Oscillator(double sampleRate)
      : coarseStepPerHz_(static_cast<float>(0x1p32 / (1 << kHeadroomBits) / sampleRate)) {}

  void reset() { endPhase_ = Uint4{} + kQuarterCycle; }

  /// Returns one value a frame.
  const SignalBuffer& renderFrames(const FrameRange& range, const Curve& frequencyHz) {
    return render<loadVector, 1>(range, 0, frequencyHz * coarseStepPerHz_);
  }

  /// Returns the values of four ticks at each frame that FrameRange::forEachTickVector visits.
  const SignalBuffer& renderTicks(const FrameRange& range, const Curve& frequencyHz) {
    return render<loadTicks, kTickFrames>(range, range.getFirstTickFrame(),
                                          frequencyHz * coarseStepPerHz_);
  }

 private:
  static constexpr uint32_t kQuarterCycle = 1u << 30;
  /// A sum can span many cycles, so it becomes an integer in coarser units and is then shifted.
  static constexpr uint32_t kHeadroomBits = 8;
  /// Just under the Nyquist frequency, where the step would overflow a signed integer.
  static constexpr float kMaxStep = 0x1.fffffep30f;

  static Uint4 convertToPhase(Float4 coarsePhase) {
    return Uint4(truncateToInt(coarsePhase)) << kHeadroomBits;
  }

  static Float4 foldIntoTriangle(Uint4 phases) {
    const Uint4 distanceFromZero = Int4(phases) < 0 ? -phases : phases;
    return convertToFloat(Int4(distanceFromZero - kQuarterCycle)) / float{kQuarterCycle};
  }

  template <auto Load, uint32_t Stride>
  [[gnu::always_inline]] const SignalBuffer& render(const FrameRange range, size_t firstFrame,
                                                    const Curve coarseStep) {
    if (range.segmentOffset == 0) segmentPhase_ = endPhase_;
    const Float4 roundedStep = coarseStep.base * float{1 << kHeadroomBits} + 0.5f;
    const Uint4 step = Uint4(truncateToInt(min(roundedStep, broadcast(kMaxStep))));
    const auto startOffset = static_cast<uint32_t>(range.segmentOffset + firstFrame);
    const auto endOffset = static_cast<uint32_t>(range.segmentOffset + range.frameCount);

    Uint4 steadyPhases = segmentPhase_ + step * (startOffset + Stride * Uint4{0, 1, 2, 3});
    for (size_t frame = firstFrame; frame < range.frameCount; frame += kLaneCount * Stride) {
      const Uint4 phases = steadyPhases + convertToPhase(coarseStep.loadDeviationSum<Load>(frame));
      triangle_.store(frame, foldIntoTriangle(phases));
      steadyPhases += step * Stride * kLaneCount;
    }
    const Float4 endDeviation = coarseStep.loadDeviationSum<loadVector>(range.frameCount);
    endPhase_ =
        segmentPhase_ + step * endOffset + shuffle<0, 0, 0, 0>(convertToPhase(endDeviation));
    return triangle_;
  }

  float coarseStepPerHz_;
  // The same in every lane. Loading a vector from a scalar that was just stored stalls the CPU.
  Uint4 segmentPhase_{};
  Uint4 endPhase_{};
  SignalBuffer triangle_;
};

}  // namespace teyura::dsp
