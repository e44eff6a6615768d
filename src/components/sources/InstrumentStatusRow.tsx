import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/ui/Banner';
import {Row} from '@/components/ui/Row';
import {useInstrumentStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import {Spinner} from './Spinner';

export function InstrumentStatusRow(): ReactElement {
  const {t} = useTranslation();
  const {status, instrument, chooseInstrument} = useInstrumentStore(state => state);
  const testID = `instrument-${status}`;

  if (status === 'empty' || instrument === null) {
    return (
      <Row
        accessible
        label={t('sources.instrument.empty')}
        description={t('sources.instrument.emptyHint')}
        testID={testID}
      />
    );
  }
  if (status === 'loading' || status === 'loaded') {
    return (
      <Row
        accessible
        label={instrument.name}
        description={instrument.manufacturer}
        trailing={status === 'loading' && <Spinner />}
        testID={testID}
      />
    );
  }
  return (
    <View style={styles.fault}>
      <Banner
        tone={status === 'unavailable' ? 'warning' : 'danger'}
        icon="alert-triangle"
        title={t(`sources.instrument.faults.${status}.title`)}
        message={t(`sources.instrument.faults.${status}.hint`, {name: instrument.name})}
        action={{label: t('common.retry'), onPress: () => chooseInstrument(instrument)}}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({fault: {padding: SPACING.sm}});
