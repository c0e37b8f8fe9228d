import type Svg from 'react-native-svg';

const SIZE = { width: 1080, height: 1080 };

/** Uses the browser's share sheet where it takes files, and otherwise downloads the PNG. */
export async function sharePicture(drawing: Svg, name: string): Promise<void> {
  const base64 = await new Promise<string>((done) =>
    drawing.toDataURL(done, SIZE),
  );
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const file = new File([bytes], `${name}.png`, { type: 'image/png' });
  if (navigator.canShare?.({ files: [file] })) {
    return navigator.share({ files: [file] }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = file.name;
  link.click();
}
