/** A JPEG on this device: a `file:` address on a phone, `blob:` or `data:` in a browser. */
export interface LocalImage {
  uri: string;
}

export async function imageForm({ uri }: LocalImage) {
  const form = new FormData();
  // React Native streams the file that such a part names, which the DOM's types do not know.
  form.append('image', { uri, name: 'scan.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
