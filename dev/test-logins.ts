/** Addresses to sign in with. Each gets a real code through the local SMTP inbox. */
export const TEST_LOGINS = {
  /** Also owns a second, private shop. */
  owner: 'maya@juniper.example',
  manager: 'imani@juniper.example',
  staff: 'theo@juniper.example',
  /** Has no shop, so it lands on Create shop. */
  newOwner: 'alex@fern.example',
  /** For the booking site. Has bookings and a conversation at the sample salon. */
  customer: 'nora.whitfield@mail.example',
} as const;
