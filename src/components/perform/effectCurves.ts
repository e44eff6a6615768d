import type {Size} from '@/hooks/useMeasuredSize';
import type {EffectType} from '@/types/effects';

const {abs, cos, exp, PI, sin} = Math;
const SAMPLE_COUNT = 145;

function getBell(x: number, center: number, width: number): number {
  return exp(-(((x - center) / width) ** 2));
}

/** A pictogram of each effect's waveform or frequency response. `x` and the result are 0 to 1. */
const EFFECT_CURVES: Record<EffectType, (x: number) => number> = {
  tremolo: x => 0.5 + 0.5 * sin(4 * PI * x),
  flanger: x => abs(sin(4 * PI * x ** 1.35)),
  phaser: x => 1 - getBell(x, 0.3, 0.09) - getBell(x, 0.7, 0.09),
  ringmod: x => 0.5 + 0.5 * sin(PI * x) ** 2 * cos(10 * PI * (x - 0.5)),
  autowah: x => 0.35 / (1 + exp(18 * (x - 0.72))) + 0.66 * getBell(x, 0.56, 0.13),
};

/** SVG path data that fills `size`, less `inset` on every side. */
export function createEffectPath(effect: EffectType, size: Size, inset: number): string {
  const points = Array.from({length: SAMPLE_COUNT}, (_, index) => {
    const position = index / (SAMPLE_COUNT - 1);
    const x = inset + position * (size.width - 2 * inset);
    const y = inset + (1 - EFFECT_CURVES[effect](position)) * (size.height - 2 * inset);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}
