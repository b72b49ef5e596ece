import { formatDuration } from '#src/common/format.js'
import { useAction, useToast } from './use-action.js'
import { useServices } from './use-services.js'

/** Returns a handler that calls `service.addMarker()` and reports the outcome. */
export function useAddMarker (service) {
  const { systemUi } = useServices()
  const runAction = useAction()
  const showToast = useToast()

  return () => runAction(async () => {
    const result = await service.addMarker()
    const time = formatDuration(result.marker.positionMs)
    if (result.isMerged) showToast(`There is already a marker at ${time}.`)
    else systemUi.announce(`${result.marker.label} added at ${time}`)
  })
}
