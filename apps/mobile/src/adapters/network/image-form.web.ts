import type { LocalImage } from './image-form.native';

export async function imageForm({ uri }: LocalImage) {
  const form = new FormData();
  form.append('image', await (await fetch(uri)).blob(), 'scan.jpg');
  return form;
}
