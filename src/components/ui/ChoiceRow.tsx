import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {getChoiceProps} from './getChoiceProps';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

const MARK_SIZE = 24;

interface ChoiceRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
  testID: string;
}

/** One option of a single-choice list. */
export function ChoiceRow({isSelected, ...props}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...getChoiceProps(isSelected)}
      trailing={
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon name="check" size={16} color="textInverse" />}
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedMark: {borderColor: colors.text, backgroundColor: colors.text},
}));
