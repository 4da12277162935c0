import type { LocalImage } from './form-file.native';

export async function appendFile(form: FormData, field: string, { uri }: LocalImage) {
  form.append(field, await (await fetch(uri)).blob(), field);
}
