import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type Svg from 'react-native-svg';

/** Opens the system's share sheet with `drawing` as a PNG. */
export async function sharePicture(drawing: Svg, name: string): Promise<void> {
  const base64 = await new Promise<string>((done) => drawing.toDataURL(done));
  const file = new File(Paths.cache, `${name}.png`);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
