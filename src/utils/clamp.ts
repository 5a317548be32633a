export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));
