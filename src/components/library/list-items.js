import { formatDateGroup } from '#src/common/dates.js'

// Rows are immutable, so each one's group is computed once a day, however often the list changes.
const groupCache = new WeakMap()

function getDateGroup (row, todayEpochMs) {
  if (groupCache.get(row)?.todayEpochMs !== todayEpochMs) groupCache.set(row, { todayEpochMs, title: formatDateGroup(row.createdAt, todayEpochMs) })
  return groupCache.get(row).title
}

/** Flattens recording rows into list items: date headings, recordings and matching markers. */
export function createListItems (rows, todayEpochMs) {
  const items = []
  let previousTitle = null

  for (const row of rows) {
    const title = getDateGroup(row, todayEpochMs)
    if (title !== previousTitle) items.push({ type: 'heading', key: `heading-${row.id}`, title })
    previousTitle = title
    items.push({ type: 'recording', key: row.id, row })
    for (const marker of row.matchingMarkers) items.push({ type: 'marker', key: marker.id, marker })
  }
  return items
}
