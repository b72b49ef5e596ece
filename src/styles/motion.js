// Options for withTiming. Reanimated skips animations when the system's Reduce Motion setting is on.

import { Easing } from 'react-native-reanimated'

export const FADE_TIMING = { duration: 150 }
export const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) }
