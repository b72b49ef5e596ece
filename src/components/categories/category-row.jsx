import { StyleSheet, View } from 'react-native'
import { formatCount } from '#src/common/format.js'
import { IconButton } from '#src/components/common/button.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'
import { CategoryMenuSheet } from './category-sheets.jsx'

export function CategoryRow ({ category, categories, isDragging, onDragStart, onReorder }) {
  const { colors } = useTheme()
  const showSheet = useShowSheet()
  const runAction = useAction()
  const index = categories.findIndex(({ id }) => id === category.id)
  const otherCategories = categories.filter(({ id }) => id !== category.id)

  const moveToIndex = targetIndex => onReorder([...otherCategories.slice(0, targetIndex), category, ...otherCategories.slice(targetIndex)])
  const moveActions = [
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveToIndex(index - 1) },
    index < categories.length - 1 && { label: 'Move down', icon: 'arrow-down', onPress: () => moveToIndex(index + 1) }
  ].filter(Boolean)

  const showMenu = () => showSheet(<CategoryMenuSheet category={category} otherCategories={otherCategories} moveActions={moveActions} />)

  return (
    <Row gap={0} style={[styles.row, { borderColor: colors.divider, backgroundColor: isDragging ? colors.backgroundSecondary : colors.background }]}>
      <Touchable
        aria-label={`Reorder ${category.name}`}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) => runAction(moveActions.find(({ label }) => label === nativeEvent.actionName).onPress)}
        isFilled
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name='drag-horizontal-variant' size={22} color='textSecondary' />
      </Touchable>
      <Row wrap spread style={styles.summary}>
        <View style={styles.name}>
          <Text variant='bodyStrong' numberOfLines={1}>{category.name}</Text>
          {category.isDefaultTarget && <Text variant='caption' color='textSecondary'>Default</Text>}
        </View>
        <Text variant='secondary' color='textSecondary'>{formatCount(category.recordingCount, 'recording')}</Text>
      </Row>
      <IconButton label={`Edit ${category.name}`} icon='dots-horizontal' size={20} color='textSecondary' onPress={showMenu} />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingHorizontal: spacing.xs, borderBottomWidth: 1 },
  // touchAction stops a browser from scrolling instead of dragging. React Native ignores it.
  handle: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
  summary: { flex: 1, paddingVertical: spacing.sm },
  name: { flexShrink: 1 }
})
