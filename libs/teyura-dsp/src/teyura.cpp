#include <teyura/teyura.h>

#include <cmath>
#include <cstdlib>
#include <new>
#include <type_traits>

#include "engine.h"

using teyura::findParameterIndex;

struct TeyuraDsp : teyura::dsp::Engine {
  using Engine::Engine;
};

static_assert(alignof(TeyuraDsp) <= 16, "malloc aligns to 16 bytes on every supported platform");
static_assert(std::is_trivially_destructible_v<TeyuraDsp>, "teyura_destroy runs no destructor");

namespace {

constexpr double kMinSampleRate = 8000.0;
constexpr double kMaxSampleRate = 384000.0;

/// The 8-stage phaser rings longest. Full feedback lifts full scale to +26 dBFS, and from there to
/// -60 dBFS takes 193 passes of 12.7 ms.
constexpr double kTailSeconds = 2.5;

}  // namespace

TeyuraDsp* teyura_create(double sampleRate, uint32_t maxFrames) {
  const bool isSupported = sampleRate >= kMinSampleRate && sampleRate <= kMaxSampleRate;
  if (!isSupported || maxFrames == 0) return nullptr;
  // Unlike operator new, malloc reports failure in a way that a C caller can handle.
  void* memory = std::malloc(sizeof(TeyuraDsp));
  return memory ? new (memory) TeyuraDsp(sampleRate) : nullptr;
}

void teyura_destroy(TeyuraDsp* dsp) { std::free(dsp); }

void teyura_set(TeyuraDsp* dsp, uint32_t address, float value, float smoothingMs) {
  const auto index = findParameterIndex(address);
  if (index && !std::isnan(value)) dsp->setValue(*index, value, smoothingMs);
}

void teyura_reset(TeyuraDsp* dsp) { dsp->reset(); }

void teyura_process(TeyuraDsp* dsp, const float* const* in, float* const* out, uint32_t channels,
                    uint32_t frames) {
  if (channels == 0 || frames == 0) return;
  const uint32_t rightIndex = channels > 1 ? 1 : 0;
  dsp->process({in[0], in[rightIndex]}, {out[0], out[rightIndex]}, frames);
}

void teyura_ramp(TeyuraDsp* dsp, uint32_t address, float target, uint32_t durationFrames) {
  const auto index = findParameterIndex(address);
  if (index && !std::isnan(target)) dsp->rampValue(*index, target, durationFrames);
}

float teyura_get_value(const TeyuraDsp* dsp, uint32_t address) {
  const auto index = findParameterIndex(address);
  return index ? dsp->getValue(*index) : 0.0f;
}

float teyura_get_live_value(const TeyuraDsp* dsp, uint32_t address) {
  const auto index = findParameterIndex(address);
  return index ? dsp->getLiveValue(*index) : 0.0f;
}

float teyura_take_input_peak(TeyuraDsp* dsp) { return dsp->takeInputPeak(); }

float teyura_take_output_peak(TeyuraDsp* dsp) { return dsp->takeOutputPeak(); }

void teyura_set_input_muted(TeyuraDsp* dsp, bool isMuted) { dsp->setInputMuted(isMuted); }

double teyura_get_tail_seconds(void) { return kTailSeconds; }
