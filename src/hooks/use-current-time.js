import dayjs from 'dayjs'
import { useEffect, useState } from 'react'
import { useServices } from './use-services.js'

const DAY_CHECK_INTERVAL_MS = 60_000

/** Returns the wall-clock time, updated every `intervalMs` and on return to the foreground. */
export function useCurrentEpochMs (intervalMs) {
  const { clock, appState } = useServices()
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs())

  useEffect(() => {
    const updateTime = () => setEpochMs(clock.getEpochMs())
    const timerId = clock.setInterval(updateTime, intervalMs)
    const unsubscribe = appState.onForeground(updateTime)
    return () => {
      clock.clearInterval(timerId)
      unsubscribe()
    }
  }, [clock, appState, intervalMs])

  return epochMs
}

/** Returns the start of the local day, for relative dates. */
export function useTodayEpochMs () {
  return dayjs(useCurrentEpochMs(DAY_CHECK_INTERVAL_MS)).startOf('day').valueOf()
}
