// The schema is the only description of the rows. A JSON_TEXT column holds JSON, a BOOLEAN holds 0 or 1,
// and a column named "path" or "…Path" holds the relative path of a file that lives as long as the row.
import { rollup } from "d3-array";

const COLUMNS_QUERY = `
  SELECT tables.name AS tableName, columns.name, columns.type
  FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table'`;

const REFERENCES_QUERY = `
  SELECT tables.name AS child, keys."table" AS parent
  FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
  WHERE tables.type = 'table'`;

export const isPathColumn = (name) => name === "path" || name.endsWith("Path");

function toStored(value, type) {
  if (value === null || value === undefined) return null;
  if (type === "JSON_TEXT") return JSON.stringify(value);
  return type === "BOOLEAN" ? Number(value) : value;
}

function fromStored(value, type) {
  if (value === null) return null;
  if (type === "JSON_TEXT") return JSON.parse(value);
  return type === "BOOLEAN" ? value === 1 : value;
}

/** Reads and writes the rows of any table as plain objects. */
export async function openRows(database) {
  const columns = await database.getAllAsync(COLUMNS_QUERY, []);
  const types = rollup(
    columns,
    ([column]) => column.type,
    (column) => column.tableName,
    (column) => column.name,
  );
  const references = await database.getAllAsync(REFERENCES_QUERY, []);
  const pathColumns = columns.filter(({ name }) => isPathColumn(name));

  const hasColumn = (table, name) => types.get(table).has(name);
  const inProject = (table) =>
    hasColumn(table, "projectId") ? "projectId = ?1" : "captureId IN (SELECT id FROM captures WHERE projectId = ?1)";
  const namesOf = (fields) => Object.keys(fields).map((name) => `"${name}"`);
  const valuesOf = (table, fields) =>
    Object.entries(fields).map(([name, value]) => toStored(value, types.get(table).get(name)));

  async function selectWhere(table, condition, value) {
    const stored = await database.getAllAsync(`SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid`, [value]);
    const tableTypes = [...types.get(table)];
    return stored.map((row) =>
      Object.fromEntries(tableTypes.map(([name, type]) => [name, fromStored(row[name], type)])),
    );
  }

  async function pathsWhere(conditionOf, values) {
    const queries = pathColumns.map(
      ({ tableName, name }) =>
        `SELECT ${name} AS path FROM ${tableName} WHERE ${name} IS NOT NULL AND ${conditionOf(tableName)}`,
    );
    const found = await database.getAllAsync(queries.join(" UNION "), values);
    return found.map((row) => row.path);
  }

  return {
    hasColumn,
    tablesWithColumn: (name) => columns.filter((column) => column.name === name).map((column) => column.tableName),
    refersTo: (child, parent) => references.some((each) => each.child === child && each.parent === parent),

    select: (table, column, value) => selectWhere(table, `${column} = ?`, value),
    selectInProject: (table, projectId) => selectWhere(table, inProject(table), projectId),
    allPaths: () => pathsWhere(() => "TRUE", []),
    pathsInProject: (projectId) => pathsWhere(inProject, [projectId]),

    insert(table, row) {
      const names = namesOf(row);
      const blanks = names.map(() => "?");
      return database.runAsync(`INSERT INTO ${table} (${names}) VALUES (${blanks})`, valuesOf(table, row));
    },

    update(table, id, fields) {
      const assignments = namesOf(fields).map((name) => `${name} = ?`);
      return database.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...valuesOf(table, fields), id]);
    },

    remove: (table, id) => database.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]),
  };
}
