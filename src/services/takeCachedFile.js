import { File } from "expo-file-system";

/** The bytes of a file that a library left in the cache. The file is deleted, so that it cannot outlive its project. */
export async function takeCachedFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
