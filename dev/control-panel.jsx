import { useEffect, useRef, useState } from 'react'
import { createRoot } from 'react-dom/client'

const POLL_INTERVAL_MS = 1000

const CONDITION_LABELS = {
  isCallActive: 'Phone call',
  isHeadsetConnected: 'Bluetooth headset',
  isMicrophoneDenied: 'Deny microphone',
  isInBackground: 'App in background'
}
const FREE_SPACE_OPTIONS = [[32000, '32 GB'], [300, '300 MB'], [90, '90 MB'], [21, '21 MB'], [0, 'None']]
const CONNECTION_OPTIONS = [['wifi', 'Wi-Fi'], ['cellular', 'Cellular'], ['none', 'Flight mode']]

function Checkbox ({ label, isChecked, onChange }) {
  return <label>{label}<input type='checkbox' checked={isChecked} onChange={event => onChange(event.target.checked)} /></label>
}

function Select ({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(options[event.target.selectedIndex][0])}>
        {options.map(([optionValue, text]) => <option key={optionValue} value={optionValue}>{text}</option>)}
      </select>
    </label>
  )
}

function DeviceSection ({ preview, onRelaunch }) {
  const [conditions, setConditions] = useState(preview.getConditions)

  function updateCondition (name, value) {
    preview.setConditions({ [name]: value })
    setConditions(preview.getConditions())
  }

  const bindSelect = name => ({ value: conditions[name], onChange: value => updateCondition(name, value) })

  return (
    <section>
      <h2>Phone</h2>
      {Object.entries(CONDITION_LABELS).map(([name, label]) => (
        <Checkbox key={name} label={label} isChecked={conditions[name]} onChange={value => updateCondition(name, value)} />
      ))}
      <Select label='Free space' options={FREE_SPACE_OPTIONS} {...bindSelect('availableMegabytes')} />
      <Select label='Network' options={CONNECTION_OPTIONS} {...bindSelect('connection')} />
      <button onClick={() => preview.unplugHeadphones()}>Unplug headphones</button>
      <button onClick={() => preview.pressShortcut()}>Record shortcut</button>
      <button onClick={() => preview.pressBack()}>Back button</button>
      <button onClick={onRelaunch}>Kill and relaunch</button>
    </section>
  )
}

function DriveSection ({ preview }) {
  const [driveState, setDriveState] = useState({ isFull: false, files: [] })

  useEffect(() => {
    const refreshState = () => preview.getDriveState().then(setDriveState)
    const timerId = setInterval(refreshState, POLL_INTERVAL_MS)
    refreshState()
    return () => clearInterval(timerId)
  }, [preview])

  function setDriveFull (isFull) {
    setDriveState({ ...driveState, isFull })
    preview.setDriveFull(isFull)
  }

  return (
    <section>
      <h2>Local Drive server</h2>
      <Checkbox label='Drive full' isChecked={driveState.isFull} onChange={setDriveFull} />
      <button onClick={() => preview.revokeDriveAccess()}>Revoke access</button>
      {driveState.files.length === 0 && <p>No files yet. Connect Google Drive in Settings, then upload a recording.</p>}
      <ul>
        {driveState.files.map(({ id, name, folderPath }) => (
          <li key={id}><a href={preview.getDriveFileUrl(id)}>{[...folderPath, name].join(' / ')}</a></li>
        ))}
      </ul>
    </section>
  )
}

function ControlPanel () {
  const frameRef = useRef(null)
  const [launch, setLaunch] = useState(null)

  useEffect(() => {
    const handleLaunch = ({ detail: preview }) => setLaunch({ preview, id: performance.now() })
    window.addEventListener('previewLaunch', handleLaunch)
    return () => window.removeEventListener('previewLaunch', handleLaunch)
  }, [])

  function relaunchApp () {
    setLaunch(null)
    frameRef.current.contentWindow.location.reload()
  }

  return (
    <main className='workbench'>
      <iframe ref={frameRef} title='Cuemark' src={location.href} />
      <aside key={launch?.id}>
        <h1>Cuemark preview</h1>
        <p>Simulates a phone. Without a microphone, it records a generated signal.</p>
        {launch && <DeviceSection preview={launch.preview} onRelaunch={relaunchApp} />}
        {launch && <DriveSection preview={launch.preview} />}
      </aside>
    </main>
  )
}

createRoot(document.getElementById('root')).render(<ControlPanel />)
