import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * The picture at another size, turned upright. The module decodes on the application's context, so it
 * needs no activity. It decodes the whole picture: call it for one at a time.
 */
export async function shrinkPicture(
  bytes: Uint8Array,
  size: { width: number; height: number },
  format: 'jpeg' | 'png',
): Promise<Uint8Array> {
  const original = new File(Paths.cache, 'picture-to-shrink');
  original.write(bytes);
  const context = ImageManipulator.manipulate(original.uri);
  try {
    const image = await context.resize(size).renderAsync();
    const saved = await image
      .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.85 })
      .finally(() => image.release());
    const result = new File(saved.uri);
    return await result.bytes().finally(() => result.delete());
  } finally {
    // The bitmaps lie outside JavaScript's heap, whose collector would be in no hurry to free them.
    context.release();
    original.delete();
  }
}
