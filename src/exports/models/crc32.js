// fflate keeps its checksum to itself, and runs it over a whole file at once.
const POLYNOMIAL = 0xedb88320;

/** What each byte adds to the checksum when it stands `byteCount` bytes from the end. */
function tableFor(byteCount) {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let rest = byte;
    for (let bit = 0; bit < 8 * byteCount; bit++) rest = rest & 1 ? POLYNOMIAL ^ (rest >>> 1) : rest >>> 1;
    return rest;
  });
}

const TABLES = [4, 3, 2, 1].map(tableFor);

/** The checksum of zip and PNG, carried on from that of the `earlier` bytes. It takes four bytes at a time. */
export function crc32(bytes, earlier = 0) {
  const [first, second, third, last] = TABLES;
  const wordCount = bytes.length >>> 2;
  // From a copy, since words must start on a bound of four.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  let crc = ~earlier;
  for (let at = 0; at < wordCount; at++) {
    const word = crc ^ words[at];
    crc = first[word & 255] ^ second[(word >>> 8) & 255] ^ third[(word >>> 16) & 255] ^ last[word >>> 24];
  }
  for (const byte of bytes.subarray(4 * wordCount)) crc = last[(crc ^ byte) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}
