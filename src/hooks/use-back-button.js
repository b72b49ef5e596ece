import { useEffect, useEffectEvent } from 'react'
import { useServices } from './use-services.js'
import { useIsUnderSheet } from './use-sheet.js'

/** Handles Android's back button while `isEnabled`, unless a sheet covers the caller. */
export function useBackButton (isEnabled, onPress) {
  const { systemUi } = useServices()
  const isUnderSheet = useIsUnderSheet()
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (isEnabled && !isUnderSheet) return systemUi.onBackPress(() => handlePress())
  }, [systemUi, isEnabled, isUnderSheet])
}
