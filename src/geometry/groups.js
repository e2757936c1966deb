import { inChunks } from "../utils/jobs.js";

const ENTRIES_PER_CHUNK = 30_000;

/**
 * Sorts the indices of `labels` by their label, leaving out negative ones. Those with the label g are
 * `members[starts[g]…starts[g + 1]]`. Given a mesh's faces, this lists the corners that meet at each vertex.
 */
export function* groupIndices(labels, labelCount) {
  const starts = new Uint32Array(labelCount + 1);
  yield* inChunks(labels.length, ENTRIES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) if (labels[index] >= 0) starts[labels[index] + 1]++;
  });
  yield* inChunks(labelCount, ENTRIES_PER_CHUNK, (start, end) => {
    for (let label = start; label < end; label++) starts[label + 1] += starts[label];
  });

  const members = new Uint32Array(starts[labelCount]);
  const nextPlace = starts.slice();
  yield* inChunks(labels.length, ENTRIES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) if (labels[index] >= 0) members[nextPlace[labels[index]]++] = index;
  });
  return { starts, members };
}

export const membersOf = ({ starts, members }, label) => members.subarray(starts[label], starts[label + 1]);
