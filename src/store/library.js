// The Library's filter, search, selection and loaded rows. A change rereads only the affected rows.

import { createSlice } from '@reduxjs/toolkit'

export const PAGE_SIZE = 50

const NO_FILTER = { categoryId: null, isFavourite: false }

/** The SQL order: newest first, then by id. */
function compareRows (first, second) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1
  return first.id < second.id ? 1 : -1
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: {
    status: 'loading',
    filter: NO_FILTER,
    isSearching: false,
    searchText: '',
    rows: [],
    // The keyset cursor of the next page, or null after the last page.
    cursor: null,
    selectedIds: []
  },
  reducers: {
    queryChanged: (state, { payload }) => ({ ...state, ...payload, selectedIds: [] }),

    rowsLoaded (state, { payload: { rows, cursor } }) {
      const rowIds = new Set(rows.map(row => row.id))
      return { ...state, status: 'loaded', rows, cursor, selectedIds: state.selectedIds.filter(id => rowIds.has(id)) }
    },

    loadFailed: state => ({ ...state, status: 'failed', rows: [], cursor: null, selectedIds: [] }),

    selectionToggled (state, { payload: recordingId }) {
      const index = state.selectedIds.indexOf(recordingId)
      if (index === -1) state.selectedIds.push(recordingId)
      else state.selectedIds.splice(index, 1)
    },

    selectionChanged: (state, { payload: selectedIds }) => ({ ...state, selectedIds })
  }
})

const { queryChanged, rowsLoaded, loadFailed } = librarySlice.actions
export const { selectionToggled, selectionChanged } = librarySlice.actions

/** Creates a thunk that replaces the loaded rows with the result of `read(library, listRows)`. */
function updateRows (read) {
  return (dispatch, getState, { recordings }) => {
    const { library } = getState()
    const listRows = options => recordings.listRows({ ...library.filter, searchText: library.searchText, ...options })
    let result
    try {
      result = read(library, listRows)
    } catch (error) {
      console.warn(error)
      dispatch(loadFailed())
      return
    }
    dispatch(rowsLoaded(result))
  }
}

function readPage (listRows, { previousRows = [], after, limit = PAGE_SIZE }) {
  const page = listRows({ after, limit })
  const lastRow = page[limit - 1]
  return { rows: [...previousRows, ...page], cursor: lastRow ? { createdAt: lastRow.createdAt, id: lastRow.id } : null }
}

export const loadFirstPage = () => updateRows((library, listRows) => readPage(listRows, {}))

export const loadNextPage = () => updateRows(({ rows, cursor }, listRows) => (
  cursor ? readPage(listRows, { previousRows: rows, after: cursor }) : { rows, cursor }
))

export const selectAllRows = () => (dispatch, getState) => {
  dispatch(updateRows(({ rows, cursor }, listRows) => ({ rows: cursor ? [...rows, ...listRows({ after: cursor })] : rows, cursor: null })))
  dispatch(selectionChanged(getState().library.rows.map(row => row.id)))
}

/** Rereads the rows in `recordingIds`, or every loaded row if it is null. */
export const refreshRows = recordingIds => updateRows(({ status, rows, cursor }, listRows) => {
  if (!recordingIds || status !== 'loaded') return readPage(listRows, { limit: Math.max(rows.length, PAGE_SIZE) })

  const changedIds = new Set(recordingIds)
  const changedRows = listRows({ recordingIds }).filter(row => !cursor || row.id === cursor.id || compareRows(row, cursor) < 0)
  const keptRows = rows.filter(row => !changedIds.has(row.id))
  // A change to a recording that is not listed, such as a marker during capture, must not rebuild the list.
  if (changedRows.length === 0 && keptRows.length === rows.length) return { rows, cursor }

  const mergedRows = [...keptRows, ...changedRows].sort(compareRows)
  // An empty list never reaches its end, so it would not request the next page.
  return mergedRows.length === 0 && cursor ? readPage(listRows, {}) : { rows: mergedRows, cursor }
})

const changeQuery = changes => dispatch => {
  dispatch(queryChanged(changes))
  dispatch(loadFirstPage())
}

export const setFilter = (filter = {}) => changeQuery({ filter: { ...NO_FILTER, ...filter } })
export const setSearchText = searchText => changeQuery({ searchText })
export const openSearch = () => queryChanged({ isSearching: true })
export const closeSearch = () => changeQuery({ isSearching: false, searchText: '' })
