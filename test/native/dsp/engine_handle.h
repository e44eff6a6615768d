#pragma once

#include <teyura/teyura.h>

#include <memory>

namespace teyura::testing {

using EngineHandle = std::unique_ptr<TeyuraDsp, decltype(&teyura_destroy)>;

inline constexpr uint32_t kMaxBlockFrames = 4096;

inline EngineHandle createEngine(double sampleRate) {
  return {teyura_create(sampleRate, kMaxBlockFrames), teyura_destroy};
}

}  // namespace teyura::testing
