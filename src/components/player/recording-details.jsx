import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { formatDateTime } from '#src/common/dates.js'
import { formatBytes } from '#src/common/format.js'
import { Chip } from '#src/components/common/chip.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { MoveSheet, RenameSheet } from '#src/components/library/recording-sheets.jsx'
import { useTodayEpochMs } from '#src/hooks/use-current-time.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { selectCategoryName } from '#src/store/selectors.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'

// A longer name is set smaller, so that the controls stay on screen.
const MAX_HEADING_LENGTH = 40

export function RecordingDetails ({ recording }) {
  const showSheet = useShowSheet()
  const categoryName = useSelector(state => selectCategoryName(state, recording.categoryId))
  const todayEpochMs = useTodayEpochMs()

  return (
    <View style={styles.details}>
      <Touchable aria-label='Rename' aria-valuetext={recording.name} style={styles.name} onPress={() => showSheet(<RenameSheet recording={recording} />)}>
        <Text variant={recording.name.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'} style={styles.nameText}>{recording.name}</Text>
        <Icon name='pencil-outline' size={18} color='textSecondary' />
      </Touchable>
      <Row wrap spread style={styles.facts}>
        <Chip label={categoryName} aria-label={`Category, ${categoryName}`} trailingIcon='chevron-down' onPress={() => showSheet(<MoveSheet items={[recording]} />)} />
        <Text variant='secondary' color='textSecondary'>{formatDateTime(recording.createdAt, todayEpochMs)} · {formatBytes(recording.sizeBytes)}</Text>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.base, paddingBottom: spacing.md },
  name: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameText: { flexShrink: 1 },
  facts: { rowGap: spacing.sm }
})
