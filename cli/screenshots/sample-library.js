// The recordings that the screenshots show. Their audio is synthetic, at a low bit rate to keep the files small.

import dayjs from 'dayjs'
import { encodeLevel, LEVEL_INTERVAL_MS } from '#src/audio/levels.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext } from '#test/support/test-context.js'

const MINUTE_MS = 60_000
const LONG_NAME = 'Organic chemistry, lecture 12: substitution and elimination reactions, with questions from the room'
const LONG_CATEGORY_NAME = 'Second-year university lectures and labs'

/** A level in dBFS that varies like speech with pauses. It is self-contained, because it also runs in the page. */
export function getSpeechLevelDb (positionMs) {
  const phraseDb = 8 * Math.sin(positionMs / 230) + 4 * Math.sin(positionMs / 1370) + 4 * Math.sin(positionMs / 47)
  const speakerDb = 6 * Math.cos(positionMs / 61_000) + 6 * Math.cos(positionMs / 173_000) + 3 * Math.cos(positionMs / 11_000)
  return -37 + phraseDb + speakerDb
}

function createSpeechLevels (durationMs, offsetMs) {
  return Array.from({ length: durationMs / LEVEL_INTERVAL_MS }, (_, index) => (
    String.fromCharCode(encodeLevel(getSpeechLevelDb(offsetMs + index * LEVEL_INTERVAL_MS)))
  )).join('')
}

const createMarkers = labelsBySecond => Object.entries(labelsBySecond).map(([second, label]) => ({ positionMs: second * 1000, label }))

function listSamples (hasLongNames) {
  const lectureMarkers = hasLongNames
    ? Array.from({ length: 500 }, (_, index) => ({ positionMs: 5000 + index * 21_000, label: index === 0 ? LONG_NAME : '' }))
    : createMarkers({ 290: 'Recap', 680: 'Exam question', 1120: '', 1850: '', 2290: '', 3230: '', 3890: '', 4280: '', 5160: 'Homework' })

  return [
    { name: 'Budget review', category: 'Work', dayCount: 0, seconds: 2892, markers: createMarkers({ 232: 'Q1 numbers', 855: 'Hiring plan', 1591: 'Launch date agreed', 2490: 'Open questions' }) },
    { name: hasLongNames ? 'محاضرة 🎤 歌の練習' : 'Chorus idea in D', category: 'Music', dayCount: 0, seconds: 107, isFavourite: true, markers: createMarkers({ 43: 'Best take' }) },
    { name: hasLongNames ? LONG_NAME : 'Organic chemistry, lecture 12', category: hasLongNames ? LONG_CATEGORY_NAME : 'Memo', dayCount: 2, seconds: hasLongNames ? 10_814 : 5525, markers: lectureMarkers },
    { name: 'Interview, second round', category: 'Work', dayCount: 3, seconds: 2200, markers: createMarkers({ 440: 'Background', 1110: 'Salary question', 1380: '' }) },
    { name: 'Spanish: past tense drill', category: 'Memo', dayCount: 5, seconds: 729 },
    { name: 'Scales, warm-up', category: 'Music', dayCount: 30, seconds: 310, hasFile: false }
  ]
}

/** Returns a fake phone that holds the sample library, for `importDevice`. */
export async function createSampleDevice ({ hasLongNames }) {
  const { device, context } = await createTestContext()
  const { categories, fileSystem, paths, recordings, settings } = context
  settings.updateSettings({ hasSeenBackupNotice: true })

  for (const [index, { category, dayCount, seconds, hasFile = true, ...fields }] of listSamples(hasLongNames).entries()) {
    const { id, filePath } = await seedAudioRecording(context, {
      ...fields,
      categoryId: categories.findCategoryByName(category)?.id ?? categories.addCategory(category),
      createdAt: dayjs().subtract(dayCount, 'day').subtract(10 + index * 88, 'minute').toISOString(),
      durationMs: seconds * 1000 + 100,
      levels: createSpeechLevels(seconds * 1000, index * 7 * MINUTE_MS),
      format: { bitrate: 16000 }
    })
    recordings.updateRecording(id, { bitrate: 256000 })
    if (!hasFile) await fileSystem.remove(paths.resolvePath(filePath))
  }
  return device
}
