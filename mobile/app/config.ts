import { z } from 'zod';

const releaseConfigSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
});

/** Reads the production settings. Expo inlines each variable at build time, so each is named in full. */
export function readReleaseConfig() {
  const variables = releaseConfigSchema.parse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY as unknown,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID as unknown,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL as unknown,
  });
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsUrl: variables.EXPO_PUBLIC_FUNCTIONS_URL,
  };
}
