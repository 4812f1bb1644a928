/** Addresses to sign in with. Each gets a real code through the local SMTP inbox. */
export const TEST_LOGINS = {
  /** Also owns a second, private shop. */
  owner: 'maya@juniper.example',
  manager: 'imani@juniper.example',
  staff: 'theo@juniper.example',
  /** Has no shop, so it lands on Create shop. */
  newOwner: 'alex@fern.example',
} as const;
