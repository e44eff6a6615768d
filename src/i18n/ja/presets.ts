import type {presets as english} from '../en/presets';

export const presets: typeof english = {
  title: 'プリセット',
};
