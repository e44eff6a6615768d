import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useAccessibilityFocus} from '@/hooks/useAccessibilityFocus';
import {SPACING} from '@/theme/metrics';
import {PanelRow} from './PanelRow';

interface PageHeaderProps {
  title: string;
  subtitle: ReactNode;
  onClose(): void;
  /** The buttons at the trailing edge. */
  children: ReactNode;
}

export function PageHeader({title, subtitle, onClose, children}: PageHeaderProps): ReactElement {
  const {t} = useTranslation();
  const headingRef = useAccessibilityFocus();
  return (
    <PanelRow>
      <Button
        icon="chevron-left"
        aria-label={t('panel.back')}
        onPress={onClose}
        testID="panel-back"
      />
      <View style={styles.titles}>
        <Text ref={headingRef} role="heading" variant="label" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs},
});
