#include <bit>
#include <cstdio>

#include "../dsp/random_performance.h"

/// The FNV-1a hash of every output sample of one random performance at each of four sample rates.
#ifdef __wasm__
[[clang::export_name("computeOutputHash")]]
#endif
int64_t computeOutputHash() {
  uint64_t hash = 0xcbf29ce484222325;
  for (const double sampleRate : {22050.0, 44100.0, 48000.0, 192000.0}) {
    const auto engine = teyura::testing::createEngine(sampleRate);
    teyura::testing::RandomPerformance performance(engine.get());
    for (int block = 0; block < 8000; ++block) {
      for (const float sample : performance.renderBlock()) {
        hash = (hash ^ std::bit_cast<uint32_t>(sample)) * 0x100000001b3;
      }
    }
  }
  return static_cast<int64_t>(hash);
}

#ifndef __wasm__
int main() { std::printf("%lld\n", static_cast<long long>(computeOutputHash())); }
#endif
