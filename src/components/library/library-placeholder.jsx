import Svg, { Path } from 'react-native-svg'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { EmptyState, LoadingState } from '#src/components/common/empty-state.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { PATHS } from '#src/routes.js'
import { loadFirstPage, setFilter } from '#src/store/library.js'
import { selectCategoryName, selectRecordingCount } from '#src/store/selectors.js'

const BAR_HEIGHTS = [26, 19, 17, 15, 20, 15, 11, 5, 5, 5, 7, 6, 5, 5, 0, 4, 12, 6, 15, 20, 18, 6, 7, 4]
const BARS_PATH = BAR_HEIGHTS.map((height, index) => `M${3 + index * 6} ${28 - height / 2}v${height}`).join('')

const selectHasUnsavedCapture = ({ recorder, recovery }) => (
  recorder.status === 'saveFailed' || recovery.progress !== null || recovery.missingBytes > 0 || recovery.failedCount > 0
)

function WaveformIllustration () {
  const { colors } = useTheme()
  return (
    <Svg width={144} height={56}>
      <Path d={BARS_PATH} stroke={colors.waveform} strokeWidth={3} />
      <Path d='M87 0v56' stroke={colors.accent} strokeWidth={2} />
    </Svg>
  )
}

/** What the Library shows when it has no rows. */
export function LibraryPlaceholder () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { status, filter, searchText } = useSelector(state => state.library)
  const categoryName = useSelector(state => selectCategoryName(state, filter.categoryId))
  const canRestore = useSelector(state => state.driveAccount.status === 'connected' && selectRecordingCount(state) === 0)
  const hasUnsavedCapture = useSelector(selectHasUnsavedCapture)

  if (status === 'loading') return <LoadingState message='Loading recordings' />

  if (status === 'failed') {
    return (
      <EmptyState
        icon='alert-circle-outline'
        title='Can’t load the list'
        message='Your recordings are still on this phone.'
        action={{ label: 'Try again', onPress: () => dispatch(loadFirstPage()) }}
      />
    )
  }

  if (searchText.trim() !== '') {
    const isFiltered = Boolean(filter.categoryId) || filter.isFavourite
    return (
      <EmptyState
        icon='magnify'
        title='No results'
        message={`No name or marker${isFiltered ? ` in ${categoryName || 'Favourites'}` : ''} contains “${searchText.trim()}”. Try a shorter word.`}
        action={isFiltered && { label: 'Search all recordings', onPress: () => dispatch(setFilter()) }}
      />
    )
  }

  if (hasUnsavedCapture) {
    return <EmptyState icon='content-save-outline' title='Not saved yet' message='Your recording appears in the Library once it is saved.' />
  }

  return (
    <EmptyState
      illustration={<WaveformIllustration />}
      title='Ready to record'
      message={`${categoryName ? `Nothing in ${categoryName} yet.` : 'No recordings yet.'}\nTap the button to record.`}
      action={canRestore && { label: 'Restore from Drive', icon: 'cloud-download-outline', onPress: () => navigate(PATHS.restore) }}
    />
  )
}
