import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {Button} from './Button';

export interface DialogButtonsProps {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogButtons({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        label={t('common.cancel')}
        onPress={onCancel}
        testID="dialog-cancel"
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
        testID="dialog-confirm"
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 96},
});
