/** The settings that are kept in Secret Manager. functions/.env.example describes the others. */
export const SECRET_NAMES = ['APP_STORE_PRIVATE_KEY', 'PLAY_SERVICE_ACCOUNT_KEY']
