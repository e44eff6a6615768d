#pragma once

#include "../blocks/delay_line.h"
#include "../blocks/oscillator.h"
#include "../control/smoother_bank.h"
#include "../core/approximations.h"
#include "mixing.h"

namespace teyura::dsp {

///   input -> (+) -> delay, swept by a sine from 0.25 ms up by depthMs -+-> mix
///             ^------------------------ feedback ----------------------+
class Flanger {
 public:
  explicit Flanger(double sampleRate)
      : framesPerMs_(static_cast<float>(sampleRate / 1000.0)),
        minDelayFrames_(std::max(kMinDelayMs * framesPerMs_, DelayLine::kMinDelayFrames)),
        maxDelayFrames_(minDelayFrames_ + kMaxDepthMs * framesPerMs_),
        lfo_(sampleRate),
        delayLine_(maxDelayFrames_) {}

  void reset() {
    lfo_.reset();
    delayLine_.reset();
  }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    sweepDelay(block, parameters);
    const Curve feedback = limitFeedback(parameters.getCurve<address::kFlangerFeedback>(block));
    const Curve mix = parameters.getCurve<address::kFlangerMix>(block);
    DelayLine::Cursor delay = delayLine_.appendFrames(block.frameCount, delayTimes_);
    block.forEachVector([&](size_t frame) {
      const Stereo4 dry = block.load(frame);
      const Stereo4 wet = delay.read(frame);
      delay.write(frame, dry + wet * feedback.load(frame));
      block.store(frame, lerp(dry, wet, mix.load(frame)));
    });
  }

 private:
  static constexpr float kMinDelayMs = 0.25f;
  static constexpr float kMaxDepthMs = kParameters[kIndexOf<address::kFlangerDepthMs>].max;

  void sweepDelay(const FrameRange& range, const SmootherBank& parameters) {
    const SignalBuffer& triangle =
        lfo_.renderFrames(range, parameters.getCurve<address::kFlangerRateHz>(range));
    const Curve halfDepthFrames =
        parameters.getCurve<address::kFlangerDepthMs>(range) * (0.5f * framesPerMs_);
    range.forEachVector([&, low = minDelayFrames_, high = maxDelayFrames_](size_t frame) {
      const Float4 sweep = halfDepthFrames.load(frame) * (1.0f + shapeSine(triangle.load(frame)));
      // The discarded lanes of the last vector must stay inside the delay line too.
      delayTimes_.store(frame, clamp(low + sweep, low, high));
    });
  }

  float framesPerMs_;
  float minDelayFrames_;
  float maxDelayFrames_;
  Oscillator lfo_;
  DelayLine delayLine_;
  DelayTimes delayTimes_;
};

}  // namespace teyura::dsp
