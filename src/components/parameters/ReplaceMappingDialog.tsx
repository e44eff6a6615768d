import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '@/components/ui/Dialog';
import {useMidiLearnStore} from '@/hooks/useStores';
import {useMidiTargetName} from '@/i18n/useMidiTargetName';

/** Asks before MIDI Learn takes a controller that is in use. Mounted once, for every `LearnRow`. */
export function ReplaceMappingDialog(): ReactElement | null {
  const {t} = useTranslation();
  const getTargetName = useMidiTargetName();
  const {progress, confirmReplacement, cancelLearning} = useMidiLearnStore(state => state);
  if (progress?.status !== 'conflict') {
    return null;
  }
  const {cc, channel} = progress.message;
  return (
    <Dialog
      title={t('learn.replace.title')}
      message={t('learn.replace.message', {
        controller: t('learn.controller', {cc, channel}),
        oldTarget: getTargetName(progress.existingMapping),
        newTarget: getTargetName(progress.target),
      })}
      confirmLabel={t('learn.replace.confirm')}
      onConfirm={confirmReplacement}
      onCancel={cancelLearning}
    />
  );
}
