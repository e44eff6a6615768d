export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {control: 12, card: 16, overlay: 24, pill: 999} as const;

export const MIN_TARGET_SIZE = 44;

/** The widest column of text and rows that is comfortable to read on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

/** The bar's height, or its width when it stands at the side. */
export const TAB_BAR_THICKNESS = 64;

/** The font scale limit for labels in controls that share one row and cannot grow sideways. */
export const COMPACT_FONT_SCALE = 1.25;
