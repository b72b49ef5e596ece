export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 }

export const MIN_TOUCH_SIZE = 44
