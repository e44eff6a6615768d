import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAccessibilityFocus} from '@/hooks/useAccessibilityFocus';
import {useFormFactor, useRootSize} from '@/hooks/useRootSize';
import {COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH, RADIUS, SPACING} from '@/theme/metrics';
import {createThemedStyles} from '@/theme/useColors';
import {Button} from './Button';
import {getCardStyle} from './Card';
import {Overlay} from './Overlay';
import {Subtitle} from './Subtitle';
import {Text} from './Text';

const MIN_HEADER_HEIGHT = 68;

interface SheetTitles {
  title: string;
  subtitle?: string;
}

interface SheetProps extends SheetTitles {
  /** Called once the sheet has slid out. Unmount it then. */
  onClose(): void;
  maxWidth?: number;
  testID?: string;
  /** Fills the sheet below its header. Content that can overflow brings its own scroll view. */
  children: ReactNode;
}

// The library takes the header as a component type, and passes it no props of ours.
const SheetHeaderContext = createContext<SheetTitles & {isOpen: boolean}>({
  title: '',
  isOpen: false,
});

function SheetHeader(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, subtitle, isOpen} = useContext(SheetHeaderContext);
  const headingRef = useAccessibilityFocus(isOpen);
  const {close} = useBottomSheet();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.headerLine}>
        <View style={styles.fill}>
          <Text
            ref={headingRef}
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {subtitle !== undefined && <Subtitle>{subtitle}</Subtitle>}
        </View>
        <Button label={t('common.done')} onPress={() => close()} testID="sheet-close" />
      </View>
    </View>
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop({style, ...props}: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityLabel={t('common.dismiss')}
      style={[style, styles.backdrop]}
    />
  );
}

/** A modal bottom sheet that opens when mounted. Only its header drags it. */
export function Sheet({
  title,
  subtitle,
  onClose,
  maxWidth = MAX_CONTENT_WIDTH,
  testID = 'sheet',
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const {width, height} = useRootSize();
  const topMargin = useFormFactor() === 'phoneLandscape' ? SPACING.sm : SPACING.xxl + SPACING.md;
  const sheetHeight = height - safeArea.top - topMargin;
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  // The library limits the content's height only after its first layout, too late to scroll it.
  const contentBounds = {
    maxHeight: sheetHeight - MIN_HEADER_HEIGHT,
    paddingBottom: safeArea.bottom,
  };
  const [isOpen, setOpen] = useState(false);
  const header = useMemo(() => ({title, subtitle, isOpen}), [title, subtitle, isOpen]);
  const marginHorizontal = Math.max((width - maxWidth) / 2, safeArea.left, safeArea.right);
  return (
    <Overlay layer="sheet" label={title} onEscape={onClose} testID={testID}>
      <SheetHeaderContext value={header}>
        <BottomSheet
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          // By default the sheet is one adjustable element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          backdropComponent={SheetBackdrop}
          onChange={index => setOpen(index === 0)}
          onClose={onClose}
          style={{marginHorizontal}}>
          <View style={[styles.fill, contentBounds]}>{children}</View>
        </BottomSheet>
      </SheetHeaderContext>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  backdrop: {backgroundColor: colors.scrim},
  background: {
    ...getCardStyle(colors),
    backgroundColor: colors.overlay,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
    pointerEvents: 'none',
  },
  header: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  headerLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
}));
