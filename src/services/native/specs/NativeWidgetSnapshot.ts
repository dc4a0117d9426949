import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen derives the Java and Objective-C++ interfaces from this declaration. */
export interface Spec extends TurboModule {
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetSnapshot');
