/** The browser's languages, best first. Scripts that share the app's rules run with none. */
export const PREFERRED_LANGUAGES: readonly string[] = globalThis.navigator?.languages ?? [];
