import QRCode from 'qrcode';
import sharp from 'sharp';

const QUIET_ZONE_MODULES = 4;
/** 21 pixels for each of the 37 modules, which is large enough to save as a picture. */
const IMAGE_SIZE = 777;

/** Returns the data URL of an opaque, two-colour PNG: black on white in either theme. */
export async function renderQrImage(code: string): Promise<string> {
  const modules = await QRCode.toBuffer(code, {
    errorCorrectionLevel: 'Q',
    margin: QUIET_ZONE_MODULES,
    scale: 1,
  });
  const image = await sharp(modules)
    .removeAlpha()
    .resize(IMAGE_SIZE, IMAGE_SIZE, { kernel: 'nearest' })
    .png({ colours: 2, effort: 1 })
    .toBuffer();
  return `data:image/png;base64,${image.toString('base64')}`;
}
