#pragma once

#include "../blocks/oscillator.h"
#include "../control/smoother_bank.h"
#include "../core/approximations.h"

namespace teyura::dsp {

///   input -> times a sine carrier -> mix
class RingModulator {
 public:
  explicit RingModulator(double sampleRate) : carrier_(sampleRate) {}

  void reset() { carrier_.reset(); }

  void process(AudioBlock& block, const SmootherBank& parameters) {
    const SignalBuffer& triangle =
        carrier_.renderFrames(block, parameters.getCurve<address::kRingmodCarrierHz>(block));
    const Curve mix = parameters.getCurve<address::kRingmodMix>(block);
    block.applyGain([&](size_t frame) {
      return lerp(broadcast(1.0f), shapeSine(triangle.load(frame)), mix.load(frame));
    });
  }

 private:
  Oscillator carrier_;
};

}  // namespace teyura::dsp
