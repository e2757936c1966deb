import { Directory, File, Paths } from "expo-file-system";
import { inChunks, runJob } from "../utils/jobs.js";

const BYTES_PER_WRITE = 1024 * 1024;

// The database lies in the documents folder too, and must never be taken for a stray file.
const root = new Directory(Paths.document, "files/");

// The library's own joining leaves brackets unescaped, and iOS then escapes the whole address a second time.
const uriOf = (path) => root.uri + path.split("/").map(encodeURIComponent).join("/");

const fileAt = (path) => new File(uriOf(path));
const folderAt = (path) => new Directory(uriOf(path));
const ensure = (folder) => folder.create({ intermediates: true, idempotent: true });

function pathsIn(folder) {
  return folder.list().flatMap((entry) => {
    // iOS hands "ö" back as "o" and two dots, which would match no path in the database.
    const name = entry.name.normalize("NFC");
    return entry instanceof Directory ? pathsIn(entry).map((path) => `${name}/${path}`) : [name];
  });
}

// The library writes on the JavaScript thread, so a scan of 40 MB goes in pieces. They go through a handle, since
// `write` with `append` meets a full disk with an Objective-C exception.
async function writeBytes(file, bytes) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    await runJob(inChunks(bytes.length, BYTES_PER_WRITE, (start, end) => handle.writeBytes(bytes.slice(start, end))));
  } finally {
    handle.close();
  }
}

/** The app's own files, by paths relative to their folder. */
export const files = {
  async write(path, bytesOrText) {
    const bytes = typeof bytesOrText === "string" ? new TextEncoder().encode(bytesOrText) : bytesOrText;
    await writeBytes(fileAt(path), bytes);
  },
  read: async (path) => fileAt(path).bytes(),
  readBase64: async (path) => fileAt(path).base64(),
  async move(from, to) {
    const target = fileAt(to);
    ensure(target.parentDirectory);
    await fileAt(from).move(target, { overwrite: true });
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(uriOf(path));
    if (!exists) return;
    const entry = isDirectory ? folderAt(path) : fileAt(path);
    entry.delete();
  },
  makeFolder: async (path) => ensure(folderAt(path)),
  list: async () => (root.exists ? pathsIn(root) : []),
  uriOf,
  pictureUriOf: uriOf,
  freeBytes: () => Paths.availableDiskSpace,
};
