import { removeDatabases } from './sqliteNative';

// By path, as the package exports neither file.
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqliteNative'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => undefined,
  unregisterDatabaseForDevToolsAsync: async () => undefined,
}));

afterAll(removeDatabases);
