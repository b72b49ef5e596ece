import { useRecyclingState } from '@shopify/flash-list'
import { memo, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useDispatch, useSelector } from 'react-redux'
import { formatShortDate } from '#src/common/dates.js'
import { formatCount, formatDuration } from '#src/common/format.js'
import { CheckboxIcon } from '#src/components/common/checkbox-icon.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { getUploadBadge } from '#src/components/upload/upload-badge.jsx'
import { useIsFileMissing } from '#src/hooks/use-recording.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { selectionToggled } from '#src/store/library.js'
import { selectCategoryName } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'
import { ActionTile } from './action-tile.jsx'
import { RecordingSummary } from './recording-summary.jsx'

const ACTION_WIDTH = 64

export const RecordingRow = memo(function RecordingRow ({ row, todayEpochMs, actions, onOpen, onSwipeStart }) {
  const { colors } = useTheme()
  const { systemUi } = useServices()
  const dispatch = useDispatch()
  const swipeableRef = useRef(null)
  const categoryName = useSelector(state => selectCategoryName(state, row.categoryId))
  const isSelecting = useSelector(state => state.library.selectedIds.length > 0)
  const isSelected = useSelector(state => state.library.selectedIds.includes(row.id))
  const isFileMissing = useIsFileMissing(row.filePath)
  // FlashList reuses this component for other rows, which must not inherit an open swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [row.id])
  useLayoutEffect(() => swipeableRef.current.reset(), [row.id])

  const date = formatShortDate(row.createdAt, todayEpochMs)
  const description = [
    row.name, categoryName, date, formatDuration(row.durationMs), formatCount(row.markerPositions.length, 'marker'),
    row.isFavourite && 'Favourite', getUploadBadge(row)?.label, isFileMissing && 'Audio file missing'
  ].filter(Boolean).join(', ')

  function toggleSelection () {
    systemUi.triggerHaptic()
    dispatch(selectionToggled(row.id))
  }

  function handlePress () {
    // The release of a swipe also arrives as a press.
    if (isSwiped) return
    if (isSelecting) toggleSelection()
    else onOpen(row.id)
  }

  function runSwipeAction (action) {
    swipeableRef.current.close()
    action.run([row])
  }

  function handleAccessibilityAction ({ nativeEvent: { actionName } }) {
    if (actionName === 'select') toggleSelection()
    else actions.find(action => action.name === actionName).run([row])
  }

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped && actions.map(action => <ActionTile key={action.name} action={action} onPress={() => runSwipeAction(action)} />)}
    </View>
  )

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => {
        setIsSwiped(true)
        onSwipeStart(swipeableRef)
      }}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={description}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[...actions.map(({ name, label }) => ({ name, label })), { name: 'select', label: 'Select' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        onLongPress={isSwiped ? undefined : toggleSelection}
        style={[styles.row, { backgroundColor: isSelected ? colors.backgroundSelected : colors.background }]}
      >
        <View style={[styles.content, { borderColor: colors.divider }]}>
          {isSelecting && <CheckboxIcon isChecked={isSelected} />}
          <RecordingSummary row={row} categoryName={categoryName} date={date} isFileMissing={isFileMissing} />
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base },
  content: { paddingVertical: 10, borderBottomWidth: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row' }
})
