import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Button, IconButton } from '#src/components/common/button.jsx'
import { TextField } from '#src/components/common/text-field.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useBackButton } from '#src/hooks/use-back-button.js'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { PATHS } from '#src/routes.js'
import { closeSearch, openSearch, selectAllRows, selectionChanged, setSearchText } from '#src/store/library.js'

function SelectionHeader ({ selectedCount }) {
  const dispatch = useDispatch()
  const clearSelection = () => dispatch(selectionChanged([]))
  const title = `${selectedCount} selected`
  useBackButton(useIsScreenFocused(), clearSelection)
  useAnnouncement(title)

  return (
    <Header leading={<IconButton label='Clear selection' icon='close' onPress={clearSelection} />} content={<Text role='heading' variant='bodyStrong'>{title}</Text>}>
      <Button label='Select all' variant='plain' onPress={() => dispatch(selectAllRows())} />
    </Header>
  )
}

function SearchHeader () {
  const dispatch = useDispatch()
  const searchText = useSelector(state => state.library.searchText)
  const exitSearch = () => dispatch(closeSearch())
  useBackButton(useIsScreenFocused(), exitSearch)

  const field = (
    <TextField
      label='Search'
      placeholder='Names and markers'
      value={searchText}
      autoFocus={searchText === ''}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      style={styles.field}
      onChangeText={text => dispatch(setSearchText(text))}
    />
  )
  return (
    <Header leading={<IconButton label='Close search' icon='chevron-left' size={28} onPress={exitSearch} />} content={field}>
      {searchText !== '' && <IconButton label='Clear search' icon='close' onPress={() => dispatch(setSearchText(''))} />}
    </Header>
  )
}

export function LibraryHeader () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const selectedCount = useSelector(state => state.library.selectedIds.length)
  const isSearching = useSelector(state => state.library.isSearching)

  if (selectedCount > 0) return <SelectionHeader selectedCount={selectedCount} />
  if (isSearching) return <SearchHeader />

  return (
    <Header leading={null} title='Cuemark'>
      <IconButton label='Search' icon='magnify' onPress={() => dispatch(openSearch())} />
      <IconButton label='Categories' icon='tag-outline' onPress={() => navigate(PATHS.categories)} />
      <IconButton label='Settings' icon='cog-outline' onPress={() => navigate(PATHS.settings)} />
    </Header>
  )
}

const styles = StyleSheet.create({
  field: { borderWidth: 0, paddingHorizontal: 0 }
})
