// fflate keeps its checksum to itself, and runs it over a whole file at once.
const POLYNOMIAL = 0xedb88320;

const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) remainder = remainder & 1 ? POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  return remainder;
});

/** The checksum of zip and PNG, carried on from that of the `earlier` bytes. */
export function crc32(bytes, earlier = 0) {
  const table = TABLE;
  const count = bytes.length;
  let crc = ~earlier;
  for (let at = 0; at < count; at++) crc = table[(crc ^ bytes[at]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}
