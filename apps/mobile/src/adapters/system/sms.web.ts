export async function composeText(number: string, message: string) {
  const link = document.createElement('a');
  // Android reads the body after "?", and iOS after "&".
  link.href = `sms:${number}?&body=${encodeURIComponent(message)}`;
  link.click();
  return true;
}
