export type ColourName =
  | 'black'
  | 'white'
  | 'grey'
  | 'brown'
  | 'tan'
  | 'reddish-brown'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'purple'
  | 'pink';

/** Returns the hue in degrees, and the saturation and value from 0 to 1. */
function convertToHsv(red: number, green: number, blue: number) {
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  const angle = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  return { hue: (angle + 360) % 360, saturation: max === 0 ? 0 : chroma / max, value: max / 255 };
}

/** Most fur and feathers lie between red and yellow, where the name depends on saturation and value. */
function getWarmColourName(hue: number, saturation: number, value: number): ColourName {
  if (hue >= 40 && saturation > 0.5 && value > 0.6) return 'yellow';
  if (hue >= 52) return saturation > 0.3 ? 'green' : 'grey';
  if (saturation > 0.62 && value > 0.6) return 'orange';
  if (hue < 24 && saturation > 0.5 && value > 0.4) return 'reddish-brown';
  return value > 0.64 ? 'tan' : 'brown';
}

/** Names an sRGB colour whose channels run from 0 to 255. */
export function getColourName(red: number, green: number, blue: number): ColourName {
  const { hue, saturation, value } = convertToHsv(red, green, blue);
  // Shade is lit by the sky, so a weak blue is a neutral colour.
  const isBluish = hue > 180 && hue < 290;
  if (value < 0.13 || (value < 0.27 && (isBluish || saturation < 0.35))) return 'black';
  if (saturation < (isBluish ? 0.4 : 0.15)) return value > 0.65 ? 'white' : 'grey';
  if (hue < 13 || hue >= 340) {
    if (saturation > 0.55) return 'red';
    return value > 0.6 ? 'pink' : 'brown';
  }
  if (hue < 65) return getWarmColourName(hue, saturation, value);
  if (hue < 175) return 'green';
  if (hue < 255) return 'blue';
  return hue < 310 || value < 0.55 ? 'purple' : 'pink';
}
