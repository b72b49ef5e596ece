// The Library's bottom bar: Record, or the actions for a selection.

import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { formatTimeSpan } from '#src/common/format.js'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { INPUT_LABELS } from '#src/components/recorder/input-labels.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { selectionChanged } from '#src/store/library.js'
import { spacing } from '#src/styles/spacing.js'
import { ActionTile } from './action-tile.jsx'
import { useRecordingActions } from './use-recording-actions.jsx'

function RecordControls () {
  const { colors } = useTheme()
  const { startRecording } = useServices()
  const categoryId = useSelector(state => state.library.filter.categoryId)
  const { remainingMs, isSpaceLow, nextInputType } = useSelector(state => state.readiness)
  const inputLabel = INPUT_LABELS[nextInputType]

  return (
    <Row style={styles.recordControls}>
      <View style={styles.side}>
        {remainingMs !== null && <Text variant='barLabel' color={isSpaceLow ? 'warning' : 'textSecondary'}>{formatTimeSpan(remainingMs)} left</Text>}
      </View>
      <Touchable aria-label='Record' isFilled style={[styles.ring, { borderColor: colors.text }]} onPress={() => startRecording({ categoryId })}>
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      </Touchable>
      <View style={[styles.side, styles.trailing]}>
        {inputLabel && <IconLabel variant='barLabel' icon={inputLabel.icon} label={inputLabel.short} />}
      </View>
    </Row>
  )
}

function SelectionControls ({ selectedIds }) {
  const dispatch = useDispatch()
  const store = useStore()
  const actions = useRecordingActions()

  function runOnSelection (action) {
    const idSet = new Set(selectedIds)
    action.run(store.getState().library.rows.filter(row => idSet.has(row.id)), () => dispatch(selectionChanged([])))
  }

  return (
    <Row style={styles.selectionControls}>
      {actions.map(action => (
        <ActionTile key={action.name} action={action} disabled={action.isSingle && selectedIds.length > 1} onPress={() => runOnSelection(action)} />
      ))}
    </Row>
  )
}

export function BottomBar () {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const selectedIds = useSelector(state => state.library.selectedIds)

  return (
    <View style={[styles.bar, { backgroundColor: colors.backgroundSecondary, borderColor: colors.border, paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {selectedIds.length > 0 ? <SelectionControls selectedIds={selectedIds} /> : <RecordControls />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: spacing.md, paddingHorizontal: spacing.base },
  recordControls: { minHeight: 76 },
  selectionControls: { minHeight: 76 },
  side: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  ring: { width: 76, height: 76, borderRadius: 38, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 62, height: 62, borderRadius: 31 }
})
