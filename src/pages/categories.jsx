import { StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import { useSelector } from 'react-redux'
import { CategoryRow } from '#src/components/categories/category-row.jsx'
import { Button } from '#src/components/common/button.jsx'
import { TextSheet } from '#src/components/common/text-sheet.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { Page } from '#src/components/layout/page.jsx'
import { MiniPlayer } from '#src/components/player/mini-player.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { LAST_CATEGORY_MESSAGE } from '#src/library/categories.js'
import { selectCategories } from '#src/store/selectors.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'

// Without an activation distance, the drag gesture takes every touch from scrolling and from the edge swipe.
const ACTIVATION_DISTANCE = 8
// Limits the gesture to the handles. The list keeps the translation of a swipe elsewhere, and applies it to the next drag.
const DRAG_AREA = { left: -spacing.xs, width: MIN_TOUCH_SIZE }

export function CategoriesPage () {
  const services = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const categories = useSelector(selectCategories)
  const saveOrder = orderedCategories => services.categories.reorderCategories(orderedCategories.map(({ id }) => id))

  return (
    <Page>
      <Header title='Categories'>
        <Button label='Add' icon='plus' variant='primary' style={styles.add} onPress={() => showSheet(<TextSheet title='New category' onSave={text => services.categories.addCategory(text)} />)} />
      </Header>
      <DraggableFlatList
        data={categories}
        keyExtractor={category => category.id}
        containerStyle={styles.list}
        activationDistance={ACTIVATION_DISTANCE}
        dragHitSlop={DRAG_AREA}
        onDragBegin={() => services.systemUi.triggerHaptic()}
        onDragEnd={({ data }) => runAction(() => saveOrder(data))}
        renderItem={({ item, drag, isActive }) => <CategoryRow category={item} categories={categories} isDragging={isActive} onDragStart={drag} onReorder={saveOrder} />}
        ListFooterComponent={
          <Text variant='secondary' color='textSecondary' style={styles.hint}>
            {categories.length === 1 ? LAST_CATEGORY_MESSAGE : 'Drag a handle to change the order of the Library’s filters.'}
          </Text>
        }
      />
      <MiniPlayer />
    </Page>
  )
}

const styles = StyleSheet.create({
  add: { marginRight: 10 },
  list: { flex: 1 },
  hint: { padding: spacing.base }
})
