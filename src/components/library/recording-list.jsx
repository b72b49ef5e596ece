import { useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { List } from '#src/components/common/list.jsx'
import { SectionLabel } from '#src/components/common/section-label.jsx'
import { useTodayEpochMs } from '#src/hooks/use-current-time.js'
import { getPlayerPath } from '#src/routes.js'
import { loadNextPage } from '#src/store/library.js'
import { createListItems } from './list-items.js'
import { MarkerResultRow } from './marker-result-row.jsx'
import { RecordingRow } from './recording-row.jsx'
import { useRecordingActions } from './use-recording-actions.jsx'

export function RecordingList () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const rows = useSelector(state => state.library.rows)
  const filter = useSelector(state => state.library.filter)
  const searchText = useSelector(state => state.library.searchText)
  const todayEpochMs = useTodayEpochMs()
  const actions = useRecordingActions()
  const items = useMemo(() => createListItems(rows, todayEpochMs), [rows, todayEpochMs])
  const openSwipeable = useRef(null)
  const listRef = useRef(null)

  /** Keeps at most one row swiped open. */
  const replaceOpenSwipeable = useCallback(swipeableRef => {
    if (openSwipeable.current !== swipeableRef) openSwipeable.current?.current?.close()
    openSwipeable.current = swipeableRef
  }, [])

  // A different query starts at the top.
  useLayoutEffect(() => {
    replaceOpenSwipeable(null)
    listRef.current.scrollToTop({ animated: false })
  }, [filter, searchText, replaceOpenSwipeable])

  const openPlayer = useCallback((recordingId, positionMs) => {
    replaceOpenSwipeable(null)
    navigate(getPlayerPath(recordingId), { state: { positionMs } })
  }, [navigate, replaceOpenSwipeable])

  const renderItem = useCallback(({ item }) => {
    if (item.type === 'heading') return <SectionLabel>{item.title}</SectionLabel>
    if (item.type === 'marker') return <MarkerResultRow marker={item.marker} onOpen={openPlayer} />
    return <RecordingRow row={item.row} todayEpochMs={todayEpochMs} actions={actions} onOpen={openPlayer} onSwipeStart={replaceOpenSwipeable} />
  }, [todayEpochMs, actions, openPlayer, replaceOpenSwipeable])

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={() => replaceOpenSwipeable(null)}
      onEndReached={() => dispatch(loadNextPage())}
      onEndReachedThreshold={2}
    />
  )
}
