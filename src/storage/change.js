import { projectFolder } from "./paths.js";
import { isPathColumn } from "./rows.js";

/**
 * Collects what one action saves. Files are written at once, under new names, and rows only when the change is
 * committed. `owner` is `{ projectId, captureId }`: new rows get those ids, and new files lie in the project's folder.
 */
export function createChange({ owner, rows, files, newId }) {
  const edits = [];
  const newPaths = [];
  const time = new Date().toISOString();

  function newPath(ending) {
    newPaths.push(`${projectFolder(owner.projectId)}/${newId()}${ending}`);
    return newPaths.at(-1);
  }

  async function write(path, content) {
    await files.write(path, content);
    return path;
  }

  const change = {
    time,

    /** Returns the new row's id. */
    insert(table, fields) {
      const stamps = Object.entries({ ...owner, id: newId(), createdAt: time, updatedAt: time });
      const row = { ...Object.fromEntries(stamps.filter(([name]) => rows.hasColumn(table, name))), ...fields };
      edits.push({ table, apply: () => rows.insert(table, row) });
      return row.id;
    },

    update(table, id, fields) {
      const freesFiles = Object.keys(fields).some(isPathColumn);
      edits.push({ table, freesFiles, isUpdate: true, apply: () => rows.update(table, id, fields) });
    },

    remove(table, id) {
      edits.push({ table, freesFiles: true, apply: () => rows.remove(table, id) });
    },

    removeAll: (table, removed) => removed.forEach(({ id }) => change.remove(table, id)),

    /** These return the new file's path. */
    writeFile: (extension, content) => write(newPath(`.${extension}`), content),
    writeFloats: ({ buffer, byteOffset, byteLength }) =>
      change.writeFile("floats", new Uint8Array(buffer, byteOffset, byteLength)),
    writeNamedFile: (name, content) => write(newPath(`/${name}`), content),
    async adoptFile(extension, scratchPath) {
      const path = newPath(`.${extension}`);
      await files.move(scratchPath, path);
      return path;
    },
  };
  return { change, edits, newPaths };
}
