import FFT from 'fft.js';

/** Side lobes are about 155 dB down, and the main lobe spans 6.4 / duration Hz on each side. */
const KAISER_BETA = 20;
const MIN_AUDIBLE_HZ = 20;

export interface Spectrum {
  /** Mean-square power by bin. The bins of a sine sum to amplitude² / 2. */
  powers: Float64Array;
  binWidthHz: number;
}

export interface Band {
  centerHz: number;
  halfWidthHz: number;
}

function computeBesselI0(x: number) {
  let sum = 1;
  for (let order = 1, term = 1; term > 1e-17 * sum; order++) {
    term *= (x * x) / (4 * order * order);
    sum += term;
  }
  return sum;
}

/** Returns a function that computes the Kaiser-windowed spectrum of `frameCount` samples. */
export function createSpectrumAnalyzer(frameCount: number, sampleRate: number, beta = KAISER_BETA) {
  const weights = new Float64Array(frameCount).map((_, frame) =>
    computeBesselI0(beta * Math.sqrt(1 - ((2 * frame) / (frameCount - 1) - 1) ** 2)),
  );
  const size = 2 ** Math.ceil(Math.log2(frameCount));
  const scale = 2 / (size * weights.reduce((sum, weight) => sum + weight ** 2, 0));
  const fft = new FFT(size);
  const input = new Float64Array(size);
  const output = new Float64Array(2 * size);

  return (samples: ArrayLike<number>): Spectrum => {
    input.set(weights.map((weight, frame) => weight * samples[frame]));
    fft.realTransform(output, input);
    const powers = new Float64Array(size / 2).map(
      (_, bin) => scale * (output[2 * bin] ** 2 + output[2 * bin + 1] ** 2),
    );
    return {powers, binWidthHz: sampleRate / size};
  };
}

export function computeSpectrum(samples: ArrayLike<number>, sampleRate: number) {
  return createSpectrumAnalyzer(samples.length, sampleRate)(samples);
}

function splitPowers({powers, binWidthHz}: Spectrum, bands: Band[]) {
  const inside = {sum: 0, max: 0};
  const outside = {sum: 0, max: 0};
  for (let bin = Math.ceil(MIN_AUDIBLE_HZ / binWidthHz); bin < powers.length; bin++) {
    const isInside = bands.some(
      band => Math.abs(bin * binWidthHz - band.centerHz) <= band.halfWidthHz,
    );
    const group = isInside ? inside : outside;
    group.sum += powers[bin];
    group.max = Math.max(group.max, powers[bin]);
  }
  return {inside, outside};
}

/** The amplitude of the sine that has the band's power. */
export function measureBandAmplitude(spectrum: Spectrum, band: Band) {
  return Math.sqrt(2 * splitPowers(spectrum, [band]).inside.sum);
}

/** The power outside the bands over the power inside them, above 20 Hz. */
export function measureResidueDb(spectrum: Spectrum, bands: Band[]) {
  const {inside, outside} = splitPowers(spectrum, bands);
  return 10 * Math.log10(outside.sum / inside.sum);
}

/** The strongest bin outside the bands over the strongest inside them, above 20 Hz. */
export function measureWorstSpurDb(spectrum: Spectrum, bands: Band[]) {
  const {inside, outside} = splitPowers(spectrum, bands);
  return 10 * Math.log10(outside.max / inside.max);
}
