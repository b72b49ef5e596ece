import { useCallback, useMemo } from 'react'
import { useSelector } from 'react-redux'
import { formatDuration } from '#src/common/format.js'
import { Button, ButtonRow, growStyle } from '#src/components/common/button.jsx'
import { MenuSheet } from '#src/components/common/menu-sheet.jsx'
import { MarkerLabelSheet } from '#src/components/markers/marker-label-sheet.jsx'
import { MarkerList } from '#src/components/markers/marker-list.jsx'
import { useAction, useToast } from '#src/hooks/use-action.js'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useMarkers } from '#src/hooks/use-recording.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { findCurrentMarkerIndex } from '#src/player/marker-navigation.js'
import { selectPositionMs } from '#src/store/selectors.js'

const NUDGE_MS = 1000

function MarkerSheet ({ marker: initialMarker }) {
  const { markers, player } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const showToast = useToast()
  // The sheet stays open during nudges, so it follows the stored position.
  const marker = useMarkers(initialMarker.recordingId).find(({ id }) => id === initialMarker.id) ?? initialMarker
  const title = `Marker at ${formatDuration(marker.positionMs)}`
  useAnnouncement(title, { skipInitial: true })

  function moveToPlayhead () {
    const { isMerged } = markers.moveMarker(marker.id, player.getPositionMs())
    if (isMerged) showToast('Merged with the marker that was there.')
  }

  const options = [
    { label: 'Edit label', icon: 'pencil-outline', onPress: () => showSheet(<MarkerLabelSheet marker={marker} />) },
    { label: 'Move to playhead', icon: 'arrow-collapse-horizontal', onPress: moveToPlayhead },
    { label: 'Delete marker', icon: 'trash-can-outline', isDestructive: true, onPress: () => markers.deleteMarker(marker.id) }
  ]

  return (
    <MenuSheet title={title} message={marker.label} closeLabel='Done' options={options}>
      <ButtonRow>
        <Button label='1 s earlier' icon='chevron-left' style={growStyle} onPress={() => runAction(() => markers.nudgeMarker(marker.id, -NUDGE_MS))} />
        <Button label='1 s later' icon='chevron-right' style={growStyle} onPress={() => runAction(() => markers.nudgeMarker(marker.id, NUDGE_MS))} />
      </ButtonRow>
    </MenuSheet>
  )
}

export function PlayerMarkers ({ recording, markers }) {
  const { player } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const currentIndex = useSelector(state => findCurrentMarkerIndex(markers, selectPositionMs(state, recording)))
  const seekToMarker = useCallback(marker => runAction(() => player.seekToMarker(marker.positionMs)), [player, runAction])
  const editAction = useMemo(() => ({ label: 'Edit', icon: 'dots-horizontal', onPress: marker => showSheet(<MarkerSheet marker={marker} />) }), [showSheet])

  return <MarkerList markers={markers} currentIndex={currentIndex} emptyMessage='No markers yet. Tap Add marker to flag this moment.' onPress={seekToMarker} action={editAction} />
}
