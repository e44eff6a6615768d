import type {ReactElement} from 'react';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';
import {Text} from './Text';

export function ScreenTitle({children}: {children: string}): ReactElement {
  return (
    <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </Text>
  );
}
