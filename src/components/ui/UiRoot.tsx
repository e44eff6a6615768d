import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {IsPluginContext} from '@/hooks/useIsPlugin';
import {createLevelFeed, LevelFeedContext} from '@/hooks/useLevels';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {RootSizeContext} from '@/hooks/useRootSize';
import {CoreStoresContext} from '@/hooks/useStores';
import {LanguageProvider} from '@/i18n/LanguageProvider';
import type {CoreStores} from '@/store/CoreStores';
import {ColorSchemeContext, createThemedStyles} from '@/theme/useColors';
import {ErrorBoundary} from './ErrorBoundary';
import {OverlayLayers} from './Overlay';

interface UiRootProps extends PropsWithChildren {
  stores: CoreStores;
  isPlugin?: boolean;
}

function StoresProvider({stores, children}: PropsWithChildren<{stores: CoreStores}>): ReactElement {
  const levelFeed = useMemo(() => createLevelFeed(stores.onLevel), [stores]);
  return (
    <CoreStoresContext value={stores}>
      <LevelFeedContext value={levelFeed}>{children}</LevelFeedContext>
    </CoreStoresContext>
  );
}

function MeasuredRoot({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} testID="ui-root" style={styles.root}>
      {size && <RootSizeContext value={size}>{children}</RootSizeContext>}
    </View>
  );
}

/** Provides all that the shared components need, for the app and for each plug-in panel. */
export function UiRoot({stores, isPlugin = false, children}: UiRootProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <StoresProvider stores={stores}>
      <ColorSchemeContext value={colorScheme}>
        <IsPluginContext value={isPlugin}>
          <LanguageProvider>
            <GestureHandlerRootView>
              <MeasuredRoot>
                <ErrorBoundary>
                  <OverlayLayers>{children}</OverlayLayers>
                </ErrorBoundary>
              </MeasuredRoot>
            </GestureHandlerRootView>
          </LanguageProvider>
        </IsPluginContext>
      </ColorSchemeContext>
    </StoresProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
