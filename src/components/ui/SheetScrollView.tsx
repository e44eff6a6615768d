import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '@/theme/metrics';

/** The padded content of a sheet. It fills the sheet, and scrolls when it is taller. */
export function SheetScrollView({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
});
