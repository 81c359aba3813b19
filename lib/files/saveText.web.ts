export async function saveText(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the link some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
