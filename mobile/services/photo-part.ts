/** React Native's FormData takes a description of a file, and streams the file itself. */
export async function photoPart(uri: string): Promise<Blob> {
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
}
