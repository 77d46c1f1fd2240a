import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlDriver } from './sqlDriver';

export async function loadSettings(driver: SqlDriver): Promise<Settings> {
  const rows = await driver.runQuery<{ name: string; value: string }>('SELECT * FROM setting');
  const storedSettings = Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function updateSettings(driver: SqlDriver, changes: Partial<Settings>): Promise<void> {
  return driver.runBatch([
    {
      sql: 'REPLACE INTO setting (name, value) VALUES (?, ?)',
      parameterRows: Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
    },
  ]);
}
