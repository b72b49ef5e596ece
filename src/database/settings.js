import { defineTable } from './table.js'

const SETTINGS_ROW_ID = 1

const table = defineTable({
  tableName: 'settings',
  booleanFields: ['preferBluetooth', 'wifiOnly', 'autoUpload', 'driveConnected', 'hasSeenBackupNotice', 'hasRequestedNotifications']
})

export const getSettings = database => table.getRow(database, SETTINGS_ROW_ID)
export const updateSettings = (database, changes) => table.updateRow(database, SETTINGS_ROW_ID, changes)
