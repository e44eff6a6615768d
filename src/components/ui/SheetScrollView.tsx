import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '@/theme/metrics';

/** The padded content of a sheet. It fills the sheet, and scrolls when it is taller. */
export function SheetScrollView({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>): ReactElement {
  return (
    <ScrollView ref={ref} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
