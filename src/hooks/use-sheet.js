import { createContext, useContext } from 'react'

export const ShowSheetContext = createContext(null)
export const CloseSheetContext = createContext(null)
export const SheetPhaseContext = createContext(null)
export const UnderSheetContext = createContext(false)

/** Returns `showSheet(element)`, which replaces any open sheet. */
export const useShowSheet = () => useContext(ShowSheetContext)

/** Returns a function that closes the enclosing sheet, unless another one has replaced it. */
export const useCloseSheet = () => useContext(CloseSheetContext)

/** Returns the enclosing sheet's phase: 'opening', 'open' or 'closing'. */
export const useSheetPhase = () => useContext(SheetPhaseContext)

/** True in a screen while a sheet covers it. */
export const useIsUnderSheet = () => useContext(UnderSheetContext)
