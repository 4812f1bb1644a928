/** Safari reads the URL only after the user has answered its download prompt. */
const OBJECT_URL_LIFETIME_MS = 300_000;

/** Hands `file` to the browser, which picks the app for it by `file.type`. */
export function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
