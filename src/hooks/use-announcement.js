import { useEffect } from 'react'
import { useServices } from './use-services.js'

/** Announces `message` to screen readers each time it changes to a non-empty value. */
export function useAnnouncement (message) {
  const { systemUi } = useServices()
  useEffect(() => {
    if (message) systemUi.announce(message)
  }, [systemUi, message])
}
