import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { EmptyState } from '#src/components/common/empty-state.jsx'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { List } from '#src/components/common/list.jsx'
import { SectionLabel } from '#src/components/common/section-label.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { MiniPlayer } from '#src/components/player/mini-player.jsx'
import { ActiveTransfer } from '#src/components/upload/active-transfer.jsx'
import { DriveBanners } from '#src/components/upload/drive-banners.jsx'
import { JobRow } from '#src/components/upload/job-row.jsx'
import { useServices } from '#src/hooks/use-services.js'
import { spacing } from '#src/styles/spacing.js'

const SECTIONS = [{ state: 'queued', title: 'Waiting' }, { state: 'failed', title: 'Failed' }]

function createListItems (jobs) {
  return SECTIONS.flatMap(({ state, title }) => {
    const items = jobs.filter(job => job.state === state).map(job => ({ type: 'job', key: job.id, job }))
    return items.length > 0 ? [{ type: 'heading', key: state, title: `${title} ${items.length}` }, ...items] : []
  })
}

function QueueHeader () {
  const { platformName } = useServices()
  const activeJob = useSelector(state => state.transfers.jobs.find(job => job.state === 'active'))
  const hasPendingJob = useSelector(state => state.transfers.jobs.some(job => job.state !== 'failed'))

  return (
    <>
      <DriveBanners />
      {activeJob && <ActiveTransfer job={activeJob} />}
      {platformName === 'ios' && hasPendingJob && <IconLabel style={styles.hint} variant='caption' icon='information-outline' label='Keep Cuemark open until these finish.' />}
    </>
  )
}

export function QueuePage () {
  const jobs = useSelector(state => state.transfers.jobs)
  const items = useMemo(() => createListItems(jobs), [jobs])

  return (
    <Page>
      <Header title='Upload queue' />
      {jobs.length > 0
        ? <List
            data={items}
            ListHeaderComponent={QueueHeader}
            renderItem={({ item }) => item.type === 'heading' ? <SectionLabel>{item.title}</SectionLabel> : <JobRow job={item.job} />}
          />
        : (
          <PageScrollView>
            <DriveBanners />
            <EmptyState icon='cloud-check-outline' title='Nothing waiting' message='To upload a recording, swipe it in the Library or tap Upload to Drive in the Player.' />
          </PageScrollView>
          )}
      <MiniPlayer />
    </Page>
  )
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.base, marginTop: spacing.md }
})
