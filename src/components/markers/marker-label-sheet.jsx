import { formatDuration } from '#src/common/format.js'
import { TextSheet } from '#src/components/common/text-sheet.jsx'
import { useServices } from '#src/hooks/use-services.js'

export function MarkerLabelSheet ({ marker }) {
  const { markers } = useServices()
  return (
    <TextSheet
      title={`Marker at ${formatDuration(marker.positionMs)}`}
      fieldLabel='Label'
      initialText={marker.label}
      onSave={text => markers.labelMarker(marker.id, text)}
    />
  )
}
