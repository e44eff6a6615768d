import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useScreenInsets} from '@/hooks/useScreenInsets';
import {MAX_CONTENT_WIDTH, SPACING} from '@/theme/metrics';
import {ScreenTitle} from './ScreenTitle';
import {StorageBanner} from './StorageBanner';
import {Subtitle} from './Subtitle';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Pass false when the child is a list, and pad its end by `useScreenInsets().bottom`. */
  isScrollable?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isScrollable = true,
  testID,
  children,
}: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  const isVisible = useIsVisible();
  const sidePadding = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <View testID={testID} style={[styles.fill, {paddingTop: insets.top}]}>
      <View style={sidePadding}>
        <View style={[styles.column, styles.header]}>
          <View>
            <ScreenTitle>{title}</ScreenTitle>
            {subtitle !== undefined && <Subtitle>{subtitle}</Subtitle>}
          </View>
          {isVisible && <StorageBanner />}
        </View>
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[
            styles.scrollContent,
            sidePadding,
            {paddingBottom: insets.bottom + SPACING.lg},
          ]}>
          <View style={[styles.column, styles.sections]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fill, sidePadding]}>
          <View style={[styles.column, styles.fill]}>{children}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  header: {gap: SPACING.sm, paddingBottom: SPACING.md},
  scrollContent: {flexGrow: 1},
  sections: {flexGrow: 1, gap: SPACING.xl, paddingTop: SPACING.xs},
});
