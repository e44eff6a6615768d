import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {SPACING} from '@/theme/metrics';
import {DialogButtons, type DialogButtonsProps} from './DialogButtons';
import {DialogFrame} from './DialogFrame';
import {Text} from './Text';

interface DialogProps extends DialogButtonsProps {
  title: string;
  message: string;
}

/** Asks for confirmation for as long as it is mounted. */
export function Dialog({title, message, ...buttonProps}: DialogProps): ReactElement {
  useAnnouncement(title);
  return (
    <DialogFrame title={title} onCancel={buttonProps.onCancel}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      <DialogButtons {...buttonProps} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({texts: {gap: SPACING.sm}});
