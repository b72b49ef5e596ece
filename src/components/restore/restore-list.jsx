import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatBytes, formatCount } from '#src/common/format.js'
import { Button, ButtonRow, growStyle } from '#src/components/common/button.jsx'
import { List } from '#src/components/common/list.jsx'
import { SectionLabel } from '#src/components/common/section-label.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useTodayEpochMs } from '#src/hooks/use-current-time.js'
import { useServices } from '#src/hooks/use-services.js'
import { PATHS } from '#src/routes.js'
import { spacing } from '#src/styles/spacing.js'
import { isJobPending, RestoreRow } from './restore-row.jsx'

/** Groups the items by category, in order of first appearance. */
function createListItems (items) {
  const itemsByCategory = new Map()
  for (const item of items) {
    if (!itemsByCategory.has(item.categoryName)) itemsByCategory.set(item.categoryName, [])
    itemsByCategory.get(item.categoryName).push({ type: 'recording', key: item.recordingId, item })
  }
  return [...itemsByCategory].flatMap(([name, rows]) => [{ type: 'heading', key: `heading-${name}`, title: `${name} ${rows.length}` }, ...rows])
}

const sumSizes = items => items.reduce((sum, item) => sum + item.sizeBytes, 0)

export function RestoreList ({ items }) {
  const { restore } = useServices()
  const runAction = useAction()
  const navigate = useNavigate()
  const todayEpochMs = useTodayEpochMs()
  const jobs = useSelector(state => state.transfers.jobs)
  const [selectedIds, setSelectedIds] = useState(() => new Set())

  const listItems = useMemo(() => createListItems(items), [items])
  const jobByRecordingId = useMemo(() => new Map(jobs.map(job => [job.recordingId, job])), [jobs])
  const availableItems = items.filter(item => !isJobPending(jobByRecordingId.get(item.recordingId)))
  const selectedItems = availableItems.filter(item => selectedIds.has(item.recordingId))
  const targetItems = selectedItems.length > 0 ? selectedItems : availableItems

  const toggleItem = useCallback(recordingId => setSelectedIds(currentIds => {
    const nextIds = new Set(currentIds)
    if (!nextIds.delete(recordingId)) nextIds.add(recordingId)
    return nextIds
  }), [])

  const restoreTargets = () => runAction(() => {
    restore.restoreItems(targetItems.map(item => item.recordingId))
    setSelectedIds(new Set())
  })

  const renderItem = ({ item: { type, title, key, item } }) => type === 'heading'
    ? <SectionLabel>{title}</SectionLabel>
    : <RestoreRow item={item} job={jobByRecordingId.get(key)} isSelected={selectedIds.has(key)} todayEpochMs={todayEpochMs} onToggle={toggleItem} />

  return (
    <>
      <List
        data={listItems}
        renderItem={renderItem}
        ListHeaderComponent={
          <Text variant='secondary' color='textSecondary' style={styles.intro}>
            {formatCount(items.length, 'recording')} on Drive {items.length === 1 ? 'is' : 'are'} not on this phone. Restoring changes nothing on Drive.
          </Text>
        }
      />
      <ButtonRow style={styles.actions}>
        {availableItems.length < items.length && <Button label='View queue' isLarge style={growStyle} onPress={() => navigate(PATHS.queue)} />}
        {targetItems.length > 0 && (
          <Button
            label={`Restore ${selectedItems.length || 'all'} · ${formatBytes(sumSizes(targetItems))}`}
            variant='primary'
            isLarge
            style={growStyle}
            onPress={restoreTargets}
          />
        )}
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.base, paddingTop: spacing.base },
  actions: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm }
})
