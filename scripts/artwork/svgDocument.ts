import type { Shape } from '@fernlark/mobile/app/components/artwork/drawings/shape';

function formatShape({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }: Shape): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`;
}

export function createSvgDocument(shapes: Shape[], viewBox: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${shapes.map(formatShape).join('')}</svg>`;
}
