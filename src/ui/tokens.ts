export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 14, button: 18, card: 20, sheet: 28, pill: 24 } as const;

export const MIN_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 220;

export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.25)';

/** The offset at which a floating element clears the tab bar and a pinned footer button. */
export const BOTTOM_BAR_CLEARANCE = 72;
