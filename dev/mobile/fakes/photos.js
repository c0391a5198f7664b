export function createFakePhotoServices() {
  return {};
}
