import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatDuration } from '#src/common/format.js'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { UploadBadge } from '#src/components/upload/upload-badge.jsx'
import { OverviewWaveform } from '#src/components/waveform/overview-waveform.jsx'
import { spacing } from '#src/styles/spacing.js'
import { getLineHeight } from '#src/styles/typography.js'

const WARNING_VARIANT = 'caption'

/** What a Library row shows. */
export function RecordingSummary ({ row, categoryName, date, isFileMissing }) {
  const markerCount = row.markerPositions.length
  // isFileMissing arrives after the first render. If it changed the row's height, the list would shift during a scroll.
  const lastLineHeight = getLineHeight(WARNING_VARIANT, useWindowDimensions().fontScale)

  return (
    <View style={styles.summary}>
      <Row>
        <Row gap={spacing.xs} style={styles.name}>
          <Text variant='bodyStrong' numberOfLines={1} style={styles.shrink}>{row.name}</Text>
          {row.isFavourite && <Icon name='star' size={14} color='textSecondary' />}
        </Row>
        <Text>{formatDuration(row.durationMs)}</Text>
      </Row>
      <Row wrap spread>
        <Row gap={0} style={styles.shrink}>
          <Text variant='secondary' color='textSecondary' numberOfLines={1} style={styles.shrink}>{categoryName}</Text>
          <Text variant='secondary' color='textSecondary' style={styles.fixed}>{`\u00a0· ${date}${markerCount > 0 ? ' ·\u00a0' : ''}`}</Text>
          {markerCount > 0 && <Icon name='bookmark-outline' size={14} color='textSecondary' />}
          {markerCount > 0 && <Text variant='secondary' color='textSecondary' style={styles.fixed}>{markerCount}</Text>}
        </Row>
        <UploadBadge recording={row} />
      </Row>
      <View style={[styles.lastLine, { minHeight: lastLineHeight }]}>
        {isFileMissing
          ? <IconLabel variant={WARNING_VARIANT} icon='file-alert-outline' label='Audio file missing' color='error' />
          : <OverviewWaveform overview={row.overview} markerPositions={row.markerPositions} durationMs={row.durationMs} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 3 },
  name: { flex: 1 },
  lastLine: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 }
})
