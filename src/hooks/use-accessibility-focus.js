import { useEffect, useRef } from 'react'
import { useServices } from './use-services.js'

/**
 * Returns a ref for the element that takes a screen reader's focus each time `isReady` becomes true.
 * The request is lost if it is made before the native view is mounted.
 */
export function useAccessibilityFocus (isReady) {
  const { systemUi } = useServices()
  const elementRef = useRef(null)

  useEffect(() => {
    if (isReady && elementRef.current) systemUi.moveAccessibilityFocus(elementRef.current)
  }, [systemUi, isReady])

  return elementRef
}
