/** The `scheme` of apps/mobile/app.config.js. */
const APP_SCHEME = 'dronepilot';

/** The link that opens an invite in the installed app rather than in the web app. */
export function buildInviteDeepLink(token: string): string {
  return `${APP_SCHEME}://invite/${token}`;
}
