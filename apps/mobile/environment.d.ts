/** The variables that Expo inlines at build time. docs/deployment.md describes them. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_BASEMAP_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
