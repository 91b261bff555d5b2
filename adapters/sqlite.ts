import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlRow } from '../services/store/sqlClient';
import { openSqlStore } from '../services/store/sqlStore';
import type { Store } from '../services/store/store';

export async function openStore(): Promise<Store> {
  const database = await openDatabaseAsync('rowloupe.db');
  try {
    return await openSqlStore({
      exec: (script) => database.execAsync(script),
      query: (statement, values) => database.getAllAsync<SqlRow>(statement, values),
    });
  } catch (error) {
    // Closing rolls back a migration that broke off, so that another try starts clean.
    await database.closeAsync();
    throw error;
  }
}
