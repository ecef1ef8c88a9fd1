// Path data for simple figures. Whatever stands is centred on x, with its foot at y.

export const disc = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0Z`;

export const star = (x: number, y: number, radius: number) =>
  `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;

export const block = (x: number, y: number, width: number, height: number) =>
  `M${x - width / 2} ${y}v${-height}h${width}v${height}Z`;

export const arch = (x: number, y: number, width: number, height: number) =>
  `M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`;

export function flame(x: number, y: number, height: number) {
  const [wide, narrow, waist] = [height * 0.5, height * 0.12, y - height * 0.6];
  return `M${x} ${y}C${x - wide} ${y} ${x - narrow} ${waist} ${x} ${y - height}C${x + narrow} ${waist} ${x + wide} ${y} ${x} ${y}Z`;
}

export const cross = (x: number, y: number, height: number) =>
  block(x, y, height / 13, height) + block(x, y - height * 0.68, height * 0.56, height / 13);

export const repeat = (places: number[], draw: (place: number) => string) =>
  places.map(draw).join('');
