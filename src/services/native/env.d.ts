/** Inlined at build time by react-native-dotenv, from the environment or .env. */
declare module '@env' {
  export const API_URL: string | undefined;
}
