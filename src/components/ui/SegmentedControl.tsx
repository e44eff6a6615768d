import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {TextColor} from '@/theme/colors';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {getChoiceProps} from './getChoiceProps';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SELECTION_INSET = 2;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for VoiceOver. */
  accessibilityLabel?: string;
  disabled?: boolean;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for assistive technology. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** null selects no segment. */
  value: Value | null;
  onChange(value: Value): void;
  /** Replaces a segment's text. */
  renderOption?(option: SegmentOption<Value>, color: TextColor): ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function renderLabel({label}: SegmentOption<unknown>, color: TextColor): ReactElement {
  return (
    <Text
      variant="captionStrong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {label}
    </Text>
  );
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  renderOption = renderLabel,
  style,
  testID,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...getChoiceProps(isSelected)}
            aria-label={option.accessibilityLabel ?? option.label}
            // VoiceOver does not read the label of the group.
            accessibilityHint={label}
            disabled={option.disabled}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {isSelected && <View style={styles.selection} />}
            {renderOption(option, isSelected ? 'textInverse' : 'textSecondary')}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SELECTION_INSET,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  // Segments grow from their labels' widths: equal widths would cut the longer Japanese names.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  selection: {
    position: 'absolute',
    top: SELECTION_INSET,
    bottom: SELECTION_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control - SELECTION_INSET,
    backgroundColor: colors.text,
  },
}));
