import { randomUUID } from 'node:crypto';
import type { Fake } from './fake';

interface Size {
  width: number;
  height: number;
}

/** Resizing and saving, by sharp. Like Glide on Android, it turns a photo upright as it loads it. */
export const imageManipulator: Fake = ({ device: { disk }, lifetime }) => {
  async function save(uri: string, size: Size, format: 'jpeg' | 'png'): Promise<Size & { uri: string }> {
    const { default: sharp } = await import('sharp');
    const resized = sharp(disk.files.get(uri))
      .rotate()
      .resize({ ...size, fit: 'fill' });
    const saved = `file:///app/cache/ImageManipulator/${randomUUID()}`;
    const bytes = await resized.toFormat(format).toBuffer();
    if (lifetime.isAlive) disk.files.set(saved, Uint8Array.from(bytes));
    return { ...size, uri: saved };
  }

  const release = (): void => undefined;
  const manipulate = (uri: string): object => ({
    release,
    resize: (size: Size) => ({
      renderAsync: async () => ({
        release,
        saveAsync: ({ format }: { format: 'jpeg' | 'png' }) => lifetime.call(() => save(uri, size, format)),
      }),
    }),
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
};
