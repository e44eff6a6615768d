#pragma once

#include "../control/curve.h"
#include "../core/audio_block.h"

namespace teyura::dsp {

/// The parameters' ranges end at 0.95, and the loop gain stays below that.
inline Curve limitFeedback(const Curve& feedback) { return feedback * 0.99999f; }

/// Replaces the dry `block` with a linear mix. At mix 0 it is unchanged.
inline void mixWet(AudioBlock& block, const AudioBlock& wet, const Curve mix) {
  block.forEachVector([&](size_t frame) {
    block.store(frame, lerp(block.load(frame), wet.load(frame), mix.load(frame)));
  });
}

}  // namespace teyura::dsp
