import type {PluginHost} from '@/native/PluginHost';
import NativeTeyuraExtension from './NativeTeyuraExtension';
import {createPluginHostAdapter} from './pluginHostAdapter';

export function createPluginHost(): PluginHost {
  return createPluginHostAdapter(NativeTeyuraExtension);
}
