import {useEffect, useRef, useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsPlugin} from '@/hooks/useIsPlugin';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '@/theme/metrics';
import {TYPOGRAPHY} from '@/theme/typography';
import {createThemedStyles, useColors} from '@/theme/useColors';
import {DialogButtons} from './DialogButtons';
import {DialogFrame, useIsDialogCompact} from './DialogFrame';
import {MAX_FONT_SCALE, Text} from './Text';

interface TextDialogProps {
  title: string;
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  confirmLabel: string;
  /** Returns the error to show beside the field, or null when `text` is accepted. */
  onSubmit(text: string): string | null;
  onCancel(): void;
}

function TextForm({
  title,
  fieldLabel,
  placeholder,
  initialText = '',
  confirmLabel,
  onSubmit,
  onCancel,
}: TextDialogProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsDialogCompact();
  const allowFontScaling = !useIsPlugin();
  const inputRef = useRef<TextInput>(null);
  // The field is uncontrolled and has no `maxLength`: either would break Japanese composition.
  const textRef = useRef(initialText);
  const [error, setError] = useState<string | null>(null);
  useAnnouncement(error);
  // On iOS, `selectTextOnFocus` applies to `focus()` but not to `autoFocus`.
  useEffect(() => inputRef.current?.focus(), []);

  function handleChangeText(text: string): void {
    textRef.current = text;
    setError(null);
  }

  function submitText(): void {
    setError(onSubmit(textRef.current));
  }

  return (
    <>
      {!isCompact && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      <View style={styles.form}>
        <View style={styles.labels}>
          <Text variant="captionStrong" color="textSecondary">
            {fieldLabel}
          </Text>
          {error !== null && (
            <Text role="alert" variant="captionStrong" color="danger" testID="dialog-error">
              {error}
            </Text>
          )}
        </View>
        <View style={isCompact ? styles.compactControls : styles.controls}>
          <TextInput
            ref={inputRef}
            aria-label={fieldLabel}
            defaultValue={initialText}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            selectTextOnFocus
            returnKeyType="done"
            submitBehavior="submit"
            allowFontScaling={allowFontScaling}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={handleChangeText}
            onSubmitEditing={submitText}
            testID="dialog-input"
            style={[
              styles.input,
              isCompact && styles.compactInput,
              error !== null && styles.invalidInput,
            ]}
          />
          <View style={isCompact && styles.compactButtons}>
            <DialogButtons confirmLabel={confirmLabel} onConfirm={submitText} onCancel={onCancel} />
          </View>
        </View>
      </View>
    </>
  );
}

/** Asks for one line of text for as long as it is mounted. */
export function TextDialog(props: TextDialogProps): ReactElement {
  return (
    <DialogFrame title={props.title} onCancel={props.onCancel}>
      <TextForm {...props} />
    </DialogFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  form: {gap: SPACING.sm},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  controls: {gap: SPACING.lg},
  compactControls: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: TYPOGRAPHY.label.fontSize,
  },
  compactInput: {flexGrow: 8, width: 200},
  // Without a basis, Yoga gives the growing buttons the row's whole width, and wraps them.
  compactButtons: {flexGrow: 1, flexBasis: 232},
  invalidInput: {borderColor: colors.danger},
}));
