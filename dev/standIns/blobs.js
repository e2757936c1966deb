export const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
