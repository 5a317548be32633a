import { clamp } from './clamp';

/** The dial turns through three quarters of a circle, open at the bottom. */
const DIAL_DEGREES = 270;

/** Degrees clockwise from the top, for a position from 0 to 1. */
export const angleOfPosition = (position: number) =>
  (position - 0.5) * DIAL_DEGREES;

/** The angle of a point, measured from the dial's center with y downward. */
export const angleOfPoint = (x: number, y: number) =>
  (Math.atan2(x, -y) * 180) / Math.PI;

export function pointAt(degrees: number, radius: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Turns like a knob: by as much as the finger moved, and never past an end. */
export function turned(position: number, fromAngle: number, toAngle: number) {
  const shortWay = ((toAngle - fromAngle + 540) % 360) - 180;
  return clamp(position + shortWay / DIAL_DEGREES, 0, 1);
}
