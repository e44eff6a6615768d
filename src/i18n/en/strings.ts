import {common} from './common';
import {effects} from './effects';
import {learn} from './learn';
import {midi} from './midi';
import {panel} from './panel';
import {parameters} from './parameters';
import {perform} from './perform';
import {presets} from './presets';
import {settings} from './settings';
import {sources} from './sources';

export const ENGLISH_STRINGS = {
  common,
  effects,
  learn,
  midi,
  panel,
  parameters,
  perform,
  presets,
  settings,
  sources,
};
