export async function checkTimeline(_args: string[]): Promise<void> {
  throw new Error('check-timeline is not built yet');
}
