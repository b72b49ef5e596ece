import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatAudioFormat } from '#src/common/format.js'
import { IconButton } from '#src/components/common/button.jsx'
import { DisplayPanel } from '#src/components/common/display-panel.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { spacing } from '#src/styles/spacing.js'
import { PlaybackOptions } from './playback-options.jsx'
import { Scrubber } from './scrubber.jsx'
import { TransportControls } from './transport-controls.jsx'
import { getZoomSpans } from './viewport.js'

export function PlayerPanel ({ recording, markers }) {
  const [zoomIndex, setZoomIndex] = useState(0)
  const zoomSpans = getZoomSpans(recording.durationMs)

  return (
    <DisplayPanel style={styles.panel}>
      <Scrubber recording={recording} markers={markers} spanMs={zoomSpans[zoomIndex]} />
      <Row gap={0}>
        <Text variant='caption' color='textSecondary' style={styles.format}>{formatAudioFormat(recording)}</Text>
        {zoomSpans.length > 1 && (
          <View style={styles.zoom}>
            <IconButton label='Zoom out' icon='magnify-minus-outline' size={22} disabled={zoomIndex === 0} onPress={() => setZoomIndex(zoomIndex - 1)} />
            <IconButton label='Zoom in' icon='magnify-plus-outline' size={22} disabled={zoomIndex === zoomSpans.length - 1} onPress={() => setZoomIndex(zoomIndex + 1)} />
          </View>
        )}
      </Row>
      <TransportControls hasMarkers={markers.length > 0} />
      <PlaybackOptions recordingId={recording.id} />
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.base, padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
  format: { flex: 1 },
  zoom: { flexDirection: 'row', marginVertical: -spacing.sm }
})
