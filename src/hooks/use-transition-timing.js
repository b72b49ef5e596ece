import { Easing, ReduceMotion, useReducedMotion } from 'react-native-reanimated'
import { SLIDE_TIMING } from '#src/styles/motion.js'

// Jumps to the end value on the first frame, but still ends after the slide's duration.
const STEP_TIMING = { duration: SLIDE_TIMING.duration, easing: Easing.steps(1, true), reduceMotion: ReduceMotion.Never }

/** Options for the withTiming of a screen or sheet. TouchBlocker stays until it ends, so Reduce Motion must not shorten it. */
export const useTransitionTiming = () => useReducedMotion() ? STEP_TIMING : SLIDE_TIMING
