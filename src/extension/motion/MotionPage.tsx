import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BypassButton} from '@/components/perform/BypassButton';
import {EffectName} from '../effect/EffectName';
import {PageHeader} from '../PageHeader';
import type {PanelActions} from '../PanelActions';
import {MotionCard} from './MotionCard';

export function MotionPage({onOpenPage, onClosePage}: PanelActions): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <PageHeader title={t('effects.modes.motion')} subtitle={<EffectName />} onClose={onClosePage}>
        <BypassButton hasLabel={false} />
      </PageHeader>
      <MotionCard onOpenMappings={() => onOpenPage('mappings')} style={styles.card} />
    </>
  );
}

const styles = StyleSheet.create({card: {flex: 1}});
