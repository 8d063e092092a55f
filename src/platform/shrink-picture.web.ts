export async function shrinkPicture(
  bytes: Uint8Array,
  { width, height }: { width: number; height: number },
  format: 'jpeg' | 'png',
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
