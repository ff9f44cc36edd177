export async function takeScratchFile(blobUri: string): Promise<Uint8Array> {
  const response = await fetch(blobUri).finally(() => URL.revokeObjectURL(blobUri));
  return new Uint8Array(await response.arrayBuffer());
}
