import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer, useIsFocused} from '@react-navigation/native';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {VisibilityContext} from '@/hooks/useIsVisible';
import {MidiScreen} from '@/screens/MidiScreen';
import {PerformScreen} from '@/screens/PerformScreen';
import {PresetsScreen} from '@/screens/PresetsScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SourcesScreen} from '@/screens/SourcesScreen';
import {useColors} from '@/theme/useColors';
import {TabBar} from './TabBar';
import type {TabParamList} from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

function TabVisibility({children}: PropsWithChildren): ReactElement {
  return <VisibilityContext value={useIsFocused()}>{children}</VisibilityContext>;
}

function renderScreenLayout({children}: PropsWithChildren): ReactElement {
  return <TabVisibility>{children}</TabVisibility>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function RootTabs(): ReactElement {
  const {background} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false}}>
        <Tab.Screen name="perform" component={PerformScreen} />
        <Tab.Screen name="sources" component={SourcesScreen} />
        <Tab.Screen name="midi" component={MidiScreen} />
        <Tab.Screen name="presets" component={PresetsScreen} />
        <Tab.Screen name="settings" component={SettingsScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
