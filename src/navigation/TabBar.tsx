import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View, type AccessibilityRole, type Role} from 'react-native';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useTabBarPlacement} from '@/hooks/useScreenInsets';
import {RADIUS, SPACING, TAB_BAR_THICKNESS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import type {TabName} from './tabs';

const TAB_ICONS: Record<TabName, IconName> = {
  perform: 'activity',
  sources: 'mic',
  midi: 'sliders',
  presets: 'bookmark',
  settings: 'settings',
};

// UIKit has no tab trait: VoiceOver announces the buttons inside a tab bar as tabs.
const ROLES = Platform.select<{bar: AccessibilityRole; tab: Role}>({
  ios: {bar: 'tabbar', tab: 'button'},
  default: {bar: 'tablist', tab: 'tab'},
});

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {edge, offset} = useTabBarPlacement();
  const isVertical = edge === 'left';
  return (
    <View style={[styles.dock, isVertical ? styles.leftDock : styles.bottomDock, {[edge]: offset}]}>
      <View
        // Flattening would move the tabs out of the view that has the tab bar trait.
        collapsable={false}
        accessibilityRole={ROLES.bar}
        style={[styles.bar, isVertical ? styles.verticalBar : styles.horizontalBar]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role={ROLES.tab}
              aria-label={label}
              aria-selected={isSelected}
              // As in the system's tab bar, large text shows on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              testID={`tab-${name}`}
              style={[
                styles.tab,
                isVertical && styles.verticalTab,
                isSelected && styles.selectedTab,
              ]}>
              <Icon name={TAB_ICONS[name]} color={color} />
              <Text
                variant="small"
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dock: {position: 'absolute', justifyContent: 'center', pointerEvents: 'box-none'},
  bottomDock: {left: SPACING.lg, right: SPACING.lg, flexDirection: 'row'},
  leftDock: {top: SPACING.sm, bottom: SPACING.sm},
  bar: {
    flex: 1,
    padding: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  horizontalBar: {
    flexDirection: 'row',
    height: TAB_BAR_THICKNESS,
    maxWidth: 480,
    borderRadius: RADIUS.pill,
  },
  verticalBar: {width: TAB_BAR_THICKNESS, maxHeight: 320, borderRadius: RADIUS.overlay},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  verticalTab: {borderRadius: RADIUS.overlay - SPACING.xs},
  selectedTab: {backgroundColor: colors.control},
  label: {fontSize: 10},
}));
