import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type UnknownRow,
} from 'kysely';

/**
 * Converts column names as CamelCasePlugin does, but once for each result
 * instead of each row. The keys inside JSON values stay as they are.
 */
export class ColumnNamePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map(name => ({
      name,
      key: this.camelCase(name),
    }));
    // Copying a complete object is faster, and takes less memory, than adding each property.
    const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map(sourceRow => {
      const row: UnknownRow = { ...emptyRow };
      for (const { name, key } of columns) {
        row[key] = sourceRow[name];
      }
      return row;
    });
    return { ...result, rows };
  }
}
