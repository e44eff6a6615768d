#pragma once

#include <array>

#include "../core/float4.h"

namespace teyura::dsp {

/// First-order all-passes in series, each H(z) = (a + 1/z) / (1 + a/z) in transposed direct form
/// II. Lanes are channels.
template <size_t StageCount>
class AllpassCascade {
 public:
  /// The output is a^StageCount * input plus a sum over the states. That sum does not wait for the
  /// input, so a feedback loop around the cascade waits for one multiply and one add, however many
  /// stages it has.
  Float4 process(Float4 input, Float4 a) {
    Float4 inputGain = a;
    Float4 stateResponse = states_[0];
    for (size_t stage = 1; stage < StageCount; ++stage) {
      inputGain *= a;
      stateResponse = a * stateResponse + states_[stage];
    }
    const Float4 output = inputGain * input + stateResponse;
    for (Float4& state : states_) {
      const Float4 stageOutput = a * input + state;
      state = (1.0f - a * a) * input - a * state;
      input = stageOutput;
    }
    return output;
  }

  void flushTinyStates() {
    for (Float4& state : states_) state = flushTiny(state);
  }

 private:
  std::array<Float4, StageCount> states_{};
};

}  // namespace teyura::dsp
