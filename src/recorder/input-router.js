// Keeps a recording on the input that it started with, and reports the input that really captures.
// Inputs are compared by type, because Android lists each built-in microphone as a separate device.

import { runBestEffort } from '#src/common/best-effort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'

const FULL_BAND_SAMPLE_RATE = 44100

const findInput = (inputs, type) => inputs.find(input => input.type === type)

/** A wired microphone outranks the built-in one, because Android cannot route away from it. */
export function selectInput (inputs, { preferBluetooth }) {
  return (preferBluetooth && findInput(inputs, 'bluetooth')) || findInput(inputs, 'wired') || findInput(inputs, 'builtin')
}

export function isLowQualityInput ({ type, sampleRate }) {
  return type === 'bluetooth' && sampleRate > 0 && sampleRate < FULL_BAND_SAMPLE_RATE
}

/**
 * `onInput({ type, name, sampleRate, channelCount })` receives the input to show; its format is null
 * until the system confirms it. No method rejects: after a routing failure, the system's default input records.
 */
export function createInputRouter ({ audioSession, onInput }) {
  const enqueue = createSerialQueue()
  let selectedType = null
  let confirmedType = null
  let channelCount

  const runStep = (description, task) => enqueue(() => runBestEffort(description, task))

  function reportInput ({ type, name, sampleRate = null, channelCount = null }) {
    onInput({ type, name, sampleRate, channelCount })
  }

  function selectConnectedInput (inputs) {
    const input = findInput(inputs, selectedType) ?? findInput(inputs, 'builtin')
    selectedType = input.type
    return input
  }

  const routeTo = input => runBestEffort(`Routing to input ${input.id}`, () => audioSession.prepareInput({ inputId: input.id, channelCount }))

  async function readCurrentInput () {
    const input = await audioSession.getCurrentInput()
    if (input) reportInput(input)
    return input
  }

  async function confirmInput () {
    if (selectedType === null) return
    const expectedInput = selectConnectedInput(await audioSession.listInputs())
    let input = await readCurrentInput()
    if (input && input.type !== expectedInput.type) {
      await routeTo(expectedInput)
      input = await readCurrentInput()
    }
    if (!input) return

    // Accepting the outcome ends the cycle of a refused request and its route change event.
    selectedType = confirmedType = input.type
    return confirmedType
  }

  return {
    /** Requests routing before a segment starts. The first call of a recording applies the preference. */
    prepareInput: ({ preferBluetooth, channels }) => runStep('Preparing the input', async () => {
      const inputs = await audioSession.listInputs()
      selectedType ??= selectInput(inputs, { preferBluetooth }).type
      channelCount = channels
      const input = selectConnectedInput(inputs)
      if (input.type !== confirmedType) reportInput(input)
      await routeTo(input)
    }),

    /** Restores the selected input while a segment is open. Resolves with the capturing input's type, if it is known. */
    confirmInput: () => runStep('Confirming the input', confirmInput),

    /** The next confirmInput or prepareInput applies the selection. */
    selectBuiltInInput: () => runStep('Selecting the built-in input', async () => {
      selectedType = 'builtin'
      reportInput(selectConnectedInput(await audioSession.listInputs()))
    }),

    releaseSession: () => runStep('Releasing the audio session', () => {
      selectedType = confirmedType = null
      return audioSession.releaseSession()
    })
  }
}
