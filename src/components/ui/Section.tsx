import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/metrics';
import {Card} from './Card';
import {Divider} from './Divider';
import {Text} from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  testID?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function Section({title, footer, testID, children}: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View testID={testID} style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.note}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  note: {paddingHorizontal: SPACING.lg},
});
