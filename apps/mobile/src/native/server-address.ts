declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

/** Fixed when the app is bundled. Without it, the Welcome screen asks. */
export const defaultServerUrl: string | null = process.env.EXPO_PUBLIC_SERVER_URL || null;

export const canChooseServer: boolean = true;

export const allowsPlainHttp: boolean = __DEV__;
