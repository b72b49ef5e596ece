import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { formatCount } from '#src/common/format.js'
import { Chip } from '#src/components/common/chip.jsx'
import { setFilter } from '#src/store/library.js'
import { selectCategories, selectRecordingCount } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'

export function FilterChips () {
  const dispatch = useDispatch()
  const categories = useSelector(selectCategories)
  const recordingCount = useSelector(selectRecordingCount)
  const favouriteCount = useSelector(state => state.categories.favouriteCount)
  const { categoryId, isFavourite } = useSelector(state => state.library.filter)

  const chips = [
    { id: 'all', label: 'All', count: recordingCount, isSelected: !categoryId && !isFavourite },
    favouriteCount > 0 && { id: 'favourites', label: 'Favourites', leadingIcon: 'star-outline', count: favouriteCount, isSelected: isFavourite, filter: { isFavourite: true } },
    ...categories.map(({ id, name, recordingCount }) => ({ id, label: name, count: recordingCount, isSelected: id === categoryId, filter: { categoryId: id } }))
  ].filter(Boolean)

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' style={styles.scroll} contentContainerStyle={styles.chips}>
      {chips.map(({ id, filter, ...chip }) => (
        <Chip
          key={id}
          role='tab'
          aria-label={`${chip.label}, ${formatCount(chip.count, 'recording')}`}
          aria-selected={chip.isSelected}
          onPress={() => dispatch(setFilter(filter))}
          {...chip}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.base, paddingTop: spacing.md, paddingBottom: 6, gap: spacing.sm }
})
