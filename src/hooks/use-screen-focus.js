import { createContext, useContext } from 'react'

export const ScreenFocusContext = createContext(true)

/** True for the top screen. The screens under it stay mounted. */
export const useIsScreenFocused = () => useContext(ScreenFocusContext)

export const ScreenEnteredContext = createContext(true)

/** False while the screen slides in. */
export const useHasScreenEntered = () => useContext(ScreenEnteredContext)
