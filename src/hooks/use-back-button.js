import { useEffect, useEffectEvent } from 'react'
import { useServices } from './use-services.js'

/** Handles Android's back button while `isEnabled`. The handler that was enabled last runs. */
export function useBackButton (isEnabled, onPress) {
  const { systemUi } = useServices()
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (isEnabled) return systemUi.onBackPress(() => handlePress())
  }, [systemUi, isEnabled])
}
