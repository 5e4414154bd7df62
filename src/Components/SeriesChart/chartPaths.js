// One SVG path draws all marks of a kind, so a long chart has as few views as
// a short one.

/** The least height of a bar, so that a little practice shows. */
const MIN_BAR_HEIGHT = 2;

export function dotsPath(points, radius) {
  const half = `a${radius} ${radius} 0 1 0`;
  return points
    .map(
      ({ x, y }) =>
        `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`,
    )
    .join('');
}

export function barsPath(points, width, bottom) {
  return points
    .map(({ x, y }) => {
      const top = Math.min(y, bottom - MIN_BAR_HEIGHT);
      return `M${x - width / 2} ${bottom}V${top}h${width}V${bottom}Z`;
    })
    .join('');
}

/** Lines between points: `joined` for neighbours, `bridged` across a gap. */
export function linePaths(points) {
  const paths = { joined: '', bridged: '' };
  points.slice(1).forEach((to, before) => {
    const from = points[before];
    const kind = to.index === from.index + 1 ? 'joined' : 'bridged';
    paths[kind] += `M${from.x} ${from.y}L${to.x} ${to.y}`;
  });
  return paths;
}
