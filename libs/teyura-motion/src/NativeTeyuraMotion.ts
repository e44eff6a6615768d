import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

export type NativeGravitySample = {
  timestamp: number;
  x: number;
  y: number;
  z: number;
};

export interface Spec extends TurboModule {
  hasSensor(): boolean;
  startUpdates(): void;
  stopUpdates(): void;
  readonly onGravity: CodegenTypes.EventEmitter<NativeGravitySample>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TeyuraMotion');
