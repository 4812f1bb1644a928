/** A valid value for each required setting. A test replaces those that it connects to. */
export const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dayline:secret@database.invalid/dayline',
  SMTP_URL: 'smtp://mail.invalid:587',
  MAIL_FROM: 'Dayline <hello@dayline.example>',
  PUBLIC_URL: 'http://dayline.example',
  PHOTO_DIRECTORY: 'photos',
};
