import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccessibilityFocus} from '@/hooks/useAccessibilityFocus';
import {SPACING} from '@/theme/metrics';
import {DialogButtons, type DialogButtonsProps} from './DialogButtons';
import {DialogFrame} from './DialogFrame';
import {Text} from './Text';

interface DialogProps extends DialogButtonsProps {
  title: string;
  message: string;
}

function DialogTexts({title, message}: Pick<DialogProps, 'title' | 'message'>): ReactElement {
  const headingRef = useAccessibilityFocus();
  return (
    <View style={styles.texts}>
      <Text ref={headingRef} role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

/** Asks for confirmation for as long as it is mounted. */
export function Dialog({title, message, ...buttonProps}: DialogProps): ReactElement {
  return (
    <DialogFrame title={title} onCancel={buttonProps.onCancel}>
      <DialogTexts title={title} message={message} />
      <DialogButtons {...buttonProps} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({texts: {gap: SPACING.sm}});
