import { useCallback, useEffect, useMemo, useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { DisplayPanel } from '#src/components/common/display-panel.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { MarkerLabelSheet } from '#src/components/markers/marker-label-sheet.jsx'
import { MarkerList } from '#src/components/markers/marker-list.jsx'
import { CaptureDetails } from '#src/components/recorder/capture-details.jsx'
import { LevelMeter } from '#src/components/recorder/level-meter.jsx'
import { LiveWaveform } from '#src/components/recorder/live-waveform.jsx'
import { RecorderBanners } from '#src/components/recorder/recorder-banners.jsx'
import { RecorderControls } from '#src/components/recorder/recorder-controls.jsx'
import { RecorderHeader, STATUS_STYLES } from '#src/components/recorder/recorder-header.jsx'
import { RecorderTimer } from '#src/components/recorder/recorder-timer.jsx'
import { useBackButton } from '#src/hooks/use-back-button.js'
import { useMarkers } from '#src/hooks/use-recording.js'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useServiceEvent, useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { getPlayerPath } from '#src/routes.js'
import { spacing } from '#src/styles/spacing.js'

// The window height that everything but the waveform needs, and what a banner adds to it.
const RESERVED_HEIGHT = 650
const BANNER_HEIGHT = 100
const MIN_WAVEFORM_HEIGHT = 72

/** When the recorder becomes idle, for whatever reason, opens the saved recording or goes back. */
function useExitWhenIdle (status) {
  const navigate = useNavigate()
  const isFocused = useIsScreenFocused()
  const savedRecordingId = useRef(null)

  useServiceEvent('recordingSaved', ({ recordingId, source }) => {
    if (source === 'capture') savedRecordingId.current ??= recordingId
  })

  useEffect(() => {
    if (status !== 'idle' || !isFocused) return
    if (savedRecordingId.current) navigate(getPlayerPath(savedRecordingId.current), { replace: true })
    else navigate(-1)
  }, [status, isFocused, navigate])
}

export function RecorderPage () {
  const { recorder } = useServices()
  const showSheet = useShowSheet()
  const navigate = useNavigate()
  const { height } = useWindowDimensions()
  const status = useSelector(state => state.recorder.status)
  const hasBanner = useSelector(state => state.recorder.problem !== null || state.recorder.isLowQualityInput)
  const waveformHeight = Math.max(MIN_WAVEFORM_HEIGHT, height - RESERVED_HEIGHT - (hasBanner ? BANNER_HEIGHT : 0))
  const markers = useMarkers(useSelector(state => state.recorder.recordingId))
  const labelMarker = useCallback(marker => showSheet(<MarkerLabelSheet marker={marker} />), [showSheet])
  const labelAction = useMemo(() => ({ label: 'Label', icon: 'pencil-outline', onPress: labelMarker }), [labelMarker])

  useExitWhenIdle(status)
  useBackButton(useIsScreenFocused(), () => {
    if (status === 'saveFailed') navigate(-1)
    else if (status !== 'saving') showSheet(<ConfirmSheet title='Stop and save?' message='The recording is still open.' closeLabel='Keep recording' confirmLabel='Stop and save' onConfirm={() => recorder.stop()} />)
  })

  return (
    <DisplayPanel style={styles.fill}>
      <Page>
        <RecorderHeader status={status} />
        <PageScrollView>
          <View style={styles.monitor}>
            <RecorderTimer color={STATUS_STYLES[status].color} />
            <CaptureDetails />
            <RecorderBanners />
            <LiveWaveform markers={markers} height={waveformHeight} />
            {status !== 'paused' && status !== 'saveFailed' && <LevelMeter />}
          </View>
          <MarkerList
            markers={markers}
            currentIndex={markers.length - 1}
            emptyMessage='Tap Marker to flag a moment.'
            labelVariant='panelLabel'
            onPress={labelMarker}
            action={labelAction}
          />
        </PageScrollView>
        <RecorderControls status={status} />
      </Page>
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  monitor: { paddingHorizontal: spacing.base, paddingTop: spacing.sm, gap: spacing.sm }
})
