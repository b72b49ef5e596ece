// Build configuration. docs/google-drive.md explains how to create the OAuth client ids.
export const config = {
  drive: {
    clientIds: { ios: '', android: '' },
    redirectUri: 'app.cuemark.recorder:/oauth2redirect',
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    apiOrigin: 'https://www.googleapis.com'
  }
}
