import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {Sheet} from '@/components/ui/Sheet';
import {SheetScrollView} from '@/components/ui/SheetScrollView';
import {PARAMS_BY_EFFECT} from '@/config/effects';
import {useSoundStore} from '@/hooks/useStores';
import {SPACING} from '@/theme/metrics';
import type {ParamKey} from '@/types/effects';
import {ParameterCard} from './ParameterCard';

interface ParameterSheetProps {
  /** The parameter to scroll to when the sheet opens. */
  initialKey: ParamKey | null;
  onClose(): void;
}

export function ParameterSheet({initialKey, onClose}: ParameterSheetProps): ReactElement {
  const {t} = useTranslation();
  const effect = useSoundStore(state => state.sound.effect);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToCard({nativeEvent}: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      // The end of the previous card stays in view, to show that there is more above.
      scrollRef.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - SPACING.xl),
        animated: false,
      });
    }
  }

  return (
    <Sheet
      title={t(`effects.names.${effect}`)}
      subtitle={t('parameters.subtitle')}
      onClose={onClose}
      testID="parameter-sheet">
      <SheetScrollView ref={scrollRef}>
        {PARAMS_BY_EFFECT[effect].map(param => (
          <View key={param.key} onLayout={param.key === initialKey ? scrollToCard : undefined}>
            <ParameterCard param={param} />
          </View>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}
