import type {ReactElement} from 'react';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';
import {Text} from './Text';

export function Subtitle({children}: {children: string}): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </Text>
  );
}
