import { fileAt } from '../files/pickFile';

export async function photoForm(uri: string, name: string, mimeType: string): Promise<FormData> {
  const form = new FormData();
  fileAt(uri, name, mimeType).appendTo(form);
  return form;
}
