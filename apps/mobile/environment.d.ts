declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EAS_BUILD_PROFILE?: string;
    EAS_PROJECT_ID?: string;
    GOOGLE_SERVICES_JSON?: string;
  }
}
