import { strFromU8 } from "fflate";
import { bytesOf } from "./blobs.js";

const ONE_BYTE_A_CHARACTER = true;

const keyOf = (path) => `/?${new URLSearchParams({ path })}`;
const pathOfKey = (request) => new URL(request.url).searchParams.get("path");

/** The app's files, kept in the browser's cache storage so that they survive a reload. */
export async function openFiles() {
  const cache = await caches.open("files");
  // A picture's address must be known at once, so every file has one ready.
  const opened = new Map();

  function close(path) {
    URL.revokeObjectURL(opened.get(path)?.url);
    opened.delete(path);
  }

  function open(path, blob) {
    close(path);
    opened.set(path, { blob, url: URL.createObjectURL(blob) });
  }

  async function read(path) {
    if (!opened.has(path)) throw new Error(`There is no file ${path}`);
    return bytesOf(opened.get(path).blob);
  }

  async function write(path, bytesOrText) {
    const blob = new Blob([bytesOrText]);
    await cache.put(keyOf(path), new Response(blob));
    open(path, blob);
  }

  async function remove(path) {
    const doomed = [...opened.keys()].filter((candidate) => candidate === path || candidate.startsWith(`${path}/`));
    doomed.forEach(close);
    await Promise.all(doomed.map((file) => cache.delete(keyOf(file))));
  }

  for (const key of await cache.keys()) open(pathOfKey(key), await (await cache.match(key)).blob());

  return {
    write,
    read,
    readBase64: async (path) => btoa(strFromU8(await read(path), ONE_BYTE_A_CHARACTER)),
    async move(from, to) {
      await write(to, await read(from));
      await remove(from);
    },
    remove,
    // A folder is only the start of its files' paths.
    makeFolder: async () => {},
    list: async () => [...opened.keys()],
    uriOf: (path) => `file:///${path}`,
    pictureUriOf: (path) => opened.get(path)?.url,
  };
}
