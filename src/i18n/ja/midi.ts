import type {midi as english} from '../en/midi';

export const midi: typeof english = {
  title: 'MIDI',
};
