import { removeDatabases } from './sqliteNative';

jest.mock('expo-sqlite/build/ExpoSQLite', () => require('./sqliteNative'));
jest.mock('expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => undefined,
  unregisterDatabaseForDevToolsAsync: async () => undefined,
}));

afterAll(removeDatabases);
