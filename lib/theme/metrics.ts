export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const PAGE_GUTTER = 16;
export const SHEET_GUTTER = 20;

export const RADIUS = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const MOTION_DURATION_MS = { short: 120, medium: 200, long: 280 } as const;

/** Only for what floats over a map. */
export const FLOATING_SHADOW = '0 2px 10px rgba(17, 20, 18, 0.18)';

export const ROUTE_LINE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 8;
