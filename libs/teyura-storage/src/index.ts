import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '@/storage/KeyValueStorage';
import {createStorageAdapter} from './storageAdapter';

export function createSharedStorage(): KeyValueStorage {
  return createStorageAdapter(createMMKV);
}
