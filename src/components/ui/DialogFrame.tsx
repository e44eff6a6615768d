import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useIsPlugin} from '@/hooks/useIsPlugin';
import {useRootSize} from '@/hooks/useRootSize';
import {RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Card} from './Card';
import {Overlay} from './Overlay';

const MIN_REGULAR_HEIGHT = 480;
/** Clears the tallest status bar. The extension does not link the safe-area module. */
const STATUS_BAR_CLEARANCE = 64;

interface DialogFrameProps {
  title: string;
  onCancel(): void;
  children: ReactNode;
}

/** True on a sideways phone and in a small plug-in panel, where a keyboard leaves little room. */
export function useIsDialogCompact(): boolean {
  return useRootSize().height < MIN_REGULAR_HEIGHT;
}

/** A card above the keyboard. A tap outside it does nothing, so no typed text is lost. */
export function DialogFrame({title, onCancel, children}: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsDialogCompact();
  const isPlugin = useIsPlugin();
  return (
    <Overlay layer="dialog" label={title} onEscape={onCancel} testID="dialog">
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.scrollContent,
            isCompact && styles.compactScrollContent,
            isPlugin && styles.pluginScrollContent,
          ]}>
          <Card style={[styles.card, isCompact && styles.compactCard]}>
            <View style={isCompact ? styles.compactContent : styles.content}>{children}</View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    paddingTop: STATUS_BAR_CLEARANCE,
  },
  compactScrollContent: {padding: SPACING.xs, paddingTop: SPACING.xs},
  // The host may dock the panel at the bottom of the screen, where the keyboard covers all but its
  // top. KeyboardAvoidingView cannot tell, because it assumes a root at the top of the screen.
  pluginScrollContent: {justifyContent: 'flex-start', paddingTop: SPACING.xs},
  card: {width: '100%', maxWidth: 380, borderRadius: RADIUS.overlay},
  compactCard: {maxWidth: 520, borderRadius: RADIUS.card},
  content: {gap: SPACING.lg, padding: SPACING.xl},
  compactContent: {gap: SPACING.sm, padding: SPACING.md},
}));
