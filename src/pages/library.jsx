import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { BottomBar } from '#src/components/library/bottom-bar.jsx'
import { FilterChips } from '#src/components/library/filter-chips.jsx'
import { LibraryBanners } from '#src/components/library/library-banners.jsx'
import { LibraryHeader } from '#src/components/library/library-header.jsx'
import { LibraryPlaceholder } from '#src/components/library/library-placeholder.jsx'
import { RecordingList } from '#src/components/library/recording-list.jsx'
import { MiniPlayer } from '#src/components/player/mini-player.jsx'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useServices } from '#src/hooks/use-services.js'
import { loadFirstPage } from '#src/store/library.js'

export function LibraryPage () {
  const { readiness } = useServices()
  const dispatch = useDispatch()
  const isFocused = useIsScreenFocused()
  const hasRows = useSelector(state => state.library.rows.length > 0)

  useEffect(() => { dispatch(loadFirstPage()) }, [dispatch])
  useEffect(() => {
    if (isFocused) readiness.refresh()
  }, [isFocused, readiness])

  return (
    <Page bottomBar={<BottomBar />}>
      <LibraryHeader />
      <FilterChips />
      <LibraryBanners />
      {hasRows ? <RecordingList /> : <PageScrollView><LibraryPlaceholder /></PageScrollView>}
      <MiniPlayer />
    </Page>
  )
}
