import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatBytes, formatCount } from '#src/common/format.js'
import { Text } from '#src/components/common/text.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { Page, PageScrollView } from '#src/components/layout/page.jsx'
import { MiniPlayer } from '#src/components/player/mini-player.jsx'
import { DriveAccountRow } from '#src/components/settings/drive-account-row.jsx'
import { ChoiceRow, LinkRow, SettingRow, SwitchRow } from '#src/components/settings/setting-rows.jsx'
import { SettingsGroup } from '#src/components/settings/settings-group.jsx'
import { DriveBanners } from '#src/components/upload/drive-banners.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { PATHS } from '#src/routes.js'
import { selectRecordingCount } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'

const CHANNEL_OPTIONS = [{ label: 'Stereo', value: 2 }, { label: 'Mono', value: 1 }]
const SAMPLE_RATE_OPTIONS = [{ label: '44.1 kHz', value: 44100 }, { label: '48 kHz', value: 48000 }]

const PRIVACY_STATEMENT = 'No account and no analytics. Nothing leaves this phone except the uploads you choose, so recordings are not in its cloud backup.'

function StorageRow () {
  const { recordings } = useServices()
  const recordingCount = useSelector(selectRecordingCount)
  // eslint-disable-next-line react-hooks/exhaustive-deps -- files are immutable, so the total changes only with the count
  const sizeBytes = useMemo(() => recordings.getTotalSizeBytes(), [recordings, recordingCount])
  return <SettingRow label={formatCount(recordingCount, 'recording')}><Text color='textSecondary'>{formatBytes(sizeBytes)}</Text></SettingRow>
}

export function SettingsPage () {
  const services = useServices()
  const runAction = useAction()
  const navigate = useNavigate()
  const settings = useSelector(state => state.settings)
  const isDriveConfigured = useSelector(state => state.driveAccount.status !== 'unconfigured')
  const jobCount = useSelector(state => state.transfers.jobs.length)
  const createUpdater = field => value => runAction(() => services.settings.updateSettings({ [field]: value }))

  return (
    <Page>
      <Header title='Settings' />
      <DriveBanners />
      <PageScrollView>
        <View style={styles.groups}>
          <SettingsGroup title='Input'>
            <ChoiceRow label='Channels' options={CHANNEL_OPTIONS} value={settings.channels} onChange={createUpdater('channels')} />
            <ChoiceRow label='Sample rate' options={SAMPLE_RATE_OPTIONS} value={settings.sampleRate} onChange={createUpdater('sampleRate')} />
            <SwitchRow label='Prefer Bluetooth mic' detail='Headsets often record in mono' isOn={settings.preferBluetooth} onChange={createUpdater('preferBluetooth')} />
          </SettingsGroup>
          <SettingsGroup title='Google Drive'>
            <DriveAccountRow />
            {isDriveConfigured && [
              <SwitchRow key='wifi' label='Upload on Wi-Fi only' isOn={settings.wifiOnly} onChange={createUpdater('wifiOnly')} />,
              <SwitchRow key='auto' label='Auto-upload new recordings' isOn={settings.autoUpload} onChange={createUpdater('autoUpload')} />,
              <LinkRow key='queue' label='Upload queue' count={jobCount} onPress={() => navigate(PATHS.queue)} />,
              <LinkRow key='restore' label='Restore from Drive' onPress={() => navigate(PATHS.restore)} />
            ]}
          </SettingsGroup>
          <SettingsGroup title='Storage'>
            <StorageRow />
          </SettingsGroup>
          <View style={styles.about}>
            <Text variant='secondary' color='textSecondary'>{PRIVACY_STATEMENT}</Text>
            <Text variant='secondary' color='textSecondary'>Cuemark {services.appVersion}</Text>
          </View>
        </View>
      </PageScrollView>
      <MiniPlayer />
    </Page>
  )
}

const styles = StyleSheet.create({
  groups: { padding: spacing.base, paddingTop: spacing.lg, gap: spacing.lg },
  about: { marginTop: -spacing.sm, gap: spacing.sm }
})
