export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 }

export const MIN_TOUCH_SIZE = 44

// Reanimated skips animations when the system's Reduce Motion setting is on.
export const FADE_DURATION_MS = 150
export const SLIDE_DURATION_MS = 280
