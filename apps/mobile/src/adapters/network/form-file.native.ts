/** A file on this device: a `file:` address on a phone, `blob:` or `data:` in a browser. */
export interface LocalImage {
  uri: string;
}

/** The server tells a file's kind by its bytes, so no name or type is claimed for it. */
export async function appendFile(form: FormData, field: string, { uri }: LocalImage) {
  // React Native streams the file that such a part names, which the DOM's types do not know.
  form.append(field, { uri, name: field, type: 'application/octet-stream' } as unknown as Blob);
}
