export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const RADIUS = { badge: 8, control: 12, card: 16, sheet: 20, full: 999 };

export const SCREEN_MARGIN = 16;

export const MIN_TOUCH_SIZE = 48;

export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.22)';
