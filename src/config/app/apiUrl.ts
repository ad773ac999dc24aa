/** Set EXPO_PUBLIC_API_URL when building for a phone. The default suits a simulator beside `npm start`. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
