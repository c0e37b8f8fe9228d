type Point = readonly [x: number, y: number];

function place([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** `degrees` run clockwise from the top. */
export function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

export function circle(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}

/** A closed path whose corners are cut back by `rounding` and curved. */
export function rounded(corners: readonly Point[], rounding: number): string {
  const towards = (from: Point, index: number): Point => {
    const [x, y] = corners[(index + corners.length) % corners.length] as Point;
    const length = Math.hypot(x - from[0], y - from[1]);
    const share = Math.min(0.5, rounding / length);
    return [from[0] + (x - from[0]) * share, from[1] + (y - from[1]) * share];
  };
  const curves = corners.map(
    (corner, index) =>
      `${place(towards(corner, index - 1))}Q${place(corner)} ${place(towards(corner, index + 1))}`,
  );
  return `M${curves.join('L')}Z`;
}

/** Corners round the origin. With two radii they make a star. */
export function around(
  count: number,
  radii: readonly number[],
  turn: number = 0,
): Point[] {
  const corners = count * radii.length;
  return Array.from({ length: corners }, (_, index) =>
    polar(radii[index % radii.length] ?? 0, turn + (360 * index) / corners),
  );
}

/** A ring of `count` round lobes that meet at `radius`. */
export function lobes(count: number, radius: number, lobe: number): string {
  const joints = around(count, [radius], 180 / count);
  const arcs = joints.map((joint) => `A${lobe} ${lobe} 0 0 1 ${place(joint)}`);
  return `M${place(joints[count - 1] as Point)}${arcs.join('')}Z`;
}

/** Straight strokes away from the origin. */
export function rays(
  angles: readonly number[],
  from: number,
  to: number,
): string {
  return angles
    .map((angle) => `M${place(polar(from, angle))}L${place(polar(to, angle))}`)
    .join('');
}

/** A pointed leaf from `stem` to `tip`. */
export function leaf(stem: Point, tip: Point, width: number): string {
  const [dx, dy] = [tip[0] - stem[0], tip[1] - stem[1]];
  const bulge = width / Math.hypot(dx, dy);
  const side = (sign: number): string =>
    place([
      stem[0] + dx / 2 + sign * dy * bulge,
      stem[1] + dy / 2 - sign * dx * bulge,
    ]);
  return `M${place(stem)}Q${side(1)} ${place(tip)}Q${side(-1)} ${place(stem)}Z`;
}
