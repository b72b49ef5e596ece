export const ACCOUNTS = [
  { email: 'personal@example.com', displayName: 'Personal test account', permissionId: '10000000000000000001', rootId: 'root-personal' },
  { email: 'work@example.com', displayName: 'Work test account', permissionId: '10000000000000000002', rootId: 'root-work' }
]

export const CLIENT_IDS = { ios: 'local-ios-client', android: 'local-android-client' }

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file'

export function getAccount (email = ACCOUNTS[0].email) {
  const account = ACCOUNTS.find(candidate => candidate.email === email)
  if (!account) throw new Error(`Unknown email "${email}": expected one of ${ACCOUNTS.map(candidate => candidate.email).join(', ')}`)
  return account
}
