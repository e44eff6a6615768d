/** A portrait device whose top edge is raised by `elevationDeg`: 0 is flat and 90 is upright. */
export function createGravity(elevationDeg: number) {
  const elevation = (elevationDeg * Math.PI) / 180;
  return {x: 0, y: -Math.sin(elevation), z: -Math.cos(elevation)};
}
