import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStorageStore} from '@/hooks/useStores';
import {Banner} from './Banner';

export function StorageBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {fault, resolveFault, dismissFault} = useStorageStore(state => state);
  if (fault === null) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="hard-drive"
      title={t(`common.storageFault.${fault}.title`)}
      message={t(`common.storageFault.${fault}.message`)}
      action={{label: t(`common.storageFault.${fault}.action`), onPress: resolveFault}}
      onDismiss={dismissFault}
      testID={`banner-${fault}`}
    />
  );
}
