export function ReceiptsBanner() {
  return null;
}
