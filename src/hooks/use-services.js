import { createContext, useContext, useEffect, useEffectEvent } from 'react'

export const ServicesContext = createContext(null)

export const useServices = () => useContext(ServicesContext)

/** Calls `listener` for each `eventName` on the services' event bus while the component is mounted. */
export function useServiceEvent (eventName, listener) {
  const { events } = useServices()
  const handleEvent = useEffectEvent(listener)

  useEffect(() => {
    const handler = payload => handleEvent(payload)
    events.on(eventName, handler)
    return () => events.off(eventName, handler)
  }, [events, eventName])
}
