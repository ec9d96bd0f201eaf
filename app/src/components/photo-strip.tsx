import type { Photo } from '@rental/domain';

export function PhotoStrip(_props: { photos: Photo[] }) {
  return null;
}
