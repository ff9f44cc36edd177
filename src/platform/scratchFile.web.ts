export async function openScratchUri(bytes: Uint8Array): Promise<{ uri: string; release(): void }> {
  const uri = URL.createObjectURL(new Blob([bytes.slice()]));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function takeScratchFile(blobUri: string): Promise<Uint8Array> {
  const response = await fetch(blobUri).finally(() => URL.revokeObjectURL(blobUri));
  return new Uint8Array(await response.arrayBuffer());
}
