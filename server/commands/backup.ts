export async function backup(_args: string[]): Promise<void> {
  throw new Error('backup is not built yet');
}

export async function restore(_args: string[]): Promise<void> {
  throw new Error('restore is not built yet');
}
