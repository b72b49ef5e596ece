import { useEffect, useRef } from 'react'
import { useIsScreenFocused } from './use-screen-focus.js'
import { useServices } from './use-services.js'

/**
 * Announces `message` to screen readers once each time it changes to a non-empty value. A covered
 * screen announces on its return. With `skipInitial`, the value at mount is not announced.
 */
export function useAnnouncement (message, { skipInitial = false } = {}) {
  const { systemUi } = useServices()
  const isFocused = useIsScreenFocused()
  const lastMessage = useRef(skipInitial ? message : null)

  useEffect(() => {
    if (!isFocused || message === lastMessage.current) return
    lastMessage.current = message
    if (message) systemUi.announce(message)
  }, [systemUi, isFocused, message])
}
