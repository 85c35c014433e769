import QRCode from 'qrcode';
import type {Html} from './html';

/** Returns an SVG, with its quiet zone, that fills the width of its parent. */
export async function renderQrCode(url: string): Promise<Html> {
  return {markup: await QRCode.toString(url, {type: 'svg'})};
}
