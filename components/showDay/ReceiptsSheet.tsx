export function ReceiptsSheet() {
  return null;
}
