import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

type MetroConfig = ReturnType<typeof getDefaultConfig>;

/** Returns the Metro configuration of the browser preview. Its only substitution is the renderer. */
export function createMetroConfig(projectRoot: string, port: number): MetroConfig {
  return mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [projectRoot],
    server: { port },
    reporter: {
      update(event) {
        if ('error' in event) {
          console.error(event.error);
        }
      },
    },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
}
