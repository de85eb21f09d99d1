export function ReadEventUploader(): null {
  return null;
}
