import { useEffect, useRef } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate, useParams } from 'react-router-native'
import { Button, ButtonRow } from '#src/components/common/button.jsx'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { DeleteSheet } from '#src/components/library/recording-sheets.jsx'
import { BackupNotice } from '#src/components/player/backup-notice.jsx'
import { PlayerHeader } from '#src/components/player/player-header.jsx'
import { PlayerMarkers } from '#src/components/player/player-markers.jsx'
import { PlayerPanel } from '#src/components/player/player-panel.jsx'
import { RecordingDetails } from '#src/components/player/recording-details.jsx'
import { UploadButton } from '#src/components/upload/upload-button.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useAddMarker } from '#src/hooks/use-add-marker.js'
import { useMarkers, useRecording } from '#src/hooks/use-recording.js'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { selectPlayerState } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'

const MIN_ACTION_WIDTH = 130

/** Opens the recording in the player, and holds its automatic upload, while this screen is on top. */
function useOpenRecording (recordingId) {
  const { player, uploads } = useServices()
  const runAction = useAction()
  const isFocused = useIsScreenFocused()
  // A search result's position applies once, and not again on return from another screen.
  const initialPositionMs = useRef(useLocation().state?.positionMs)

  useEffect(() => {
    if (!isFocused) return
    runAction(() => player.open(recordingId, { positionMs: initialPositionMs.current }))
    initialPositionMs.current = undefined
    uploads.setOpenRecordingId(recordingId)
    return () => uploads.setOpenRecordingId(null)
  }, [isFocused, player, uploads, recordingId, runAction])
}

function PlayerContent ({ recording }) {
  const { player } = useServices()
  const showSheet = useShowSheet()
  const addMarker = useAddMarker(player)
  const markers = useMarkers(recording.id)
  const isFileMissing = useSelector(state => selectPlayerState(state, recording.id)?.status === 'missing')
  // Equal widths keep Add marker in place when the Drive button's label changes. Large text stacks them.
  const actionStyle = { flexGrow: 1, flexBasis: MIN_ACTION_WIDTH * useWindowDimensions().fontScale }
  useOpenRecording(recording.id)

  return (
    <Page>
      <PlayerHeader recording={recording} hasMarkers={markers.length > 0} isFileMissing={isFileMissing} />
      <PageScrollView>
        <RecordingDetails recording={recording} />
        <BackupNotice />
        {isFileMissing
          ? <EmptyState
              icon='file-alert-outline'
              title='Audio file missing'
              message={`This recording’s audio is no longer on this phone.${recording.uploadedName === null ? '' : ' Delete it here, then restore it from Drive in Settings.'}`}
              action={{ label: 'Delete', variant: 'destructive', onPress: () => showSheet(<DeleteSheet items={[recording]} />) }}
            />
          : <><PlayerPanel recording={recording} markers={markers} /><PlayerMarkers recording={recording} markers={markers} /></>}
      </PageScrollView>
      {!isFileMissing && (
        <ButtonRow style={styles.actions}>
          <UploadButton recording={recording} style={actionStyle} />
          <Button label='Add marker' icon='bookmark-plus-outline' variant='primary' isLarge style={actionStyle} onPress={addMarker} />
        </ButtonRow>
      )}
    </Page>
  )
}

export function PlayerPage () {
  const navigate = useNavigate()
  const isFocused = useIsScreenFocused()
  const recording = useRecording(useParams().recordingId)
  const isDeleted = recording === null

  useEffect(() => {
    if (isDeleted && isFocused) navigate(-1)
  }, [isDeleted, isFocused, navigate])

  return recording && <PlayerContent recording={recording} />
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm }
})
